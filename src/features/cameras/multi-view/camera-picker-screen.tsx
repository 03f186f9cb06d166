import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import type { IconName } from '@/components/icon';
import { QueryContent } from '@/components/query-content';
import { SearchField } from '@/components/search-field';
import { SectionHeader } from '@/components/section-header';
import { SkeletonRows } from '@/components/skeleton';
import { StackScreen } from '@/components/stack-screen';
import { matchesSearch } from '@/lib/search';

import type { Camera } from '../camera-rules';
import { NoSearchResults } from '../list/no-search-results';
import { CameraRow } from '../tiles/camera-row';
import { useCameras, useFavouriteCameras } from '../use-cameras';
import { useLockedOrder } from '../use-locked-order';
import { useMultiView } from './use-multi-view';

export function CameraPickerScreen() {
  const { t } = useTranslation();
  const { query, cameras } = useCameras();
  const { selectedCameras, addCamera } = useMultiView(cameras);
  const [searchText, setSearchText] = useState('');

  const matches = useLockedOrder(cameras).filter(({ name }) => matchesSearch(name, searchText));
  const streams = matches.filter(({ status }) => status !== 'pageOnly');
  const favourites = useFavouriteCameras(streams);
  const others = streams.filter((camera) => !favourites.includes(camera));
  const pageOnlyCameras = matches.filter(({ status }) => status === 'pageOnly');

  function pickCamera(cameraId: string): void {
    addCamera(cameraId);
    router.dismissTo('/multi-view');
  }

  function selectIcon(camera: Camera): IconName {
    if (selectedCameras.includes(camera)) return 'checkmark-circle';
    return camera.status === 'pageOnly' ? 'globe-outline' : 'add-circle-outline';
  }

  function renderSection(title: string, sectionCameras: Camera[]) {
    if (sectionCameras.length === 0) return null;
    return (
      <>
        <SectionHeader title={title} />
        <Card>
          {sectionCameras.map((camera) => (
            <CameraRow
              key={camera.id}
              camera={camera}
              icon={selectIcon(camera)}
              isDisabled={selectedCameras.includes(camera) || camera.status === 'pageOnly'}
              onPress={() => pickCamera(camera.id)}
            />
          ))}
        </Card>
      </>
    );
  }

  return (
    <StackScreen title={t('cameras.multiView.pickerTitle')}>
      <SearchField
        placeholder={t('cameras.search.placeholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryContent query={query} skeleton={<SkeletonRows rowCount={8} />}>
        {() => (
          <>
            {matches.length === 0 && <NoSearchResults onReset={() => setSearchText('')} />}
            {renderSection(t('cameras.favourites.title'), favourites)}
            {renderSection(t('cameras.title'), others)}
            {renderSection(t('cameras.multiView.pageOnlyCameras'), pageOnlyCameras)}
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
