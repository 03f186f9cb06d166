import { router, Stack } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { QueryContent } from '@/components/query-content';
import { SearchField } from '@/components/search-field';
import { SectionHeader } from '@/components/section-header';
import { StaleBanner } from '@/components/stale-banner';
import { AdPlacement } from '@/features/premium/ad-placement';
import { matchesSearch } from '@/lib/search';
import { spacing } from '@/theme';

import type { Camera } from '../camera-rules';
import { FavouritesSection } from '../favourites/favourites-section';
import { CameraGrid, CameraGridSkeleton } from '../tiles/camera-grid';
import { useCameras } from '../use-cameras';
import { useLockedOrder } from '../use-locked-order';
import { CategoryChips, type CategoryFilter } from './category-chips';
import { NoSearchResults } from './no-search-results';
import { OnlineCountPill } from './online-count-pill';

/** Lets the end of the content scroll clear of the floating button. */
const FLOATING_BUTTON_CLEARANCE = 88;

export function CamerasScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const gridRef = useRef<FlatList<Camera>>(null);
  const { query, freshness, cameras } = useCameras();
  const [category, setCategory] = useState<CategoryFilter>('all');
  const [isSearching, setIsSearching] = useState(false);
  const [searchText, setSearchText] = useState('');

  const matches = useLockedOrder(cameras)
    .filter((camera) => category === 'all' || camera.category === category)
    .filter((camera) => matchesSearch(camera.name, searchText));
  const categoryTitle = category === 'all' ? t('cameras.all') : t(`cameras.filter.${category}`);
  const gridTitle = searchText === '' ? categoryTitle : t('cameras.search.results');
  // Without the camera feed, every camera has only its page: there is nothing to count or stack.
  const hasStreams = cameras.some(({ streamUrl }) => streamUrl !== null);

  function resetFilters(): void {
    setCategory('all');
    setSearchText('');
  }

  function toggleSearch(): void {
    resetFilters();
    setIsSearching(!isSearching);
    gridRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const searchButton = (
    <IconButton
      icon={isSearching ? 'close' : 'search'}
      accessibilityLabel={isSearching ? t('cameras.search.close') : t('cameras.search.open')}
      onPress={toggleSearch}
    />
  );
  const header = (
    <>
      {isSearching && (
        <SearchField
          autoFocus
          placeholder={t('cameras.search.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <CategoryChips value={category} onChange={setCategory} />
      <StaleBanner freshness={freshness} />
      {category === 'all' && !isSearching && (
        <FavouritesSection title={t('cameras.favourites.title')} />
      )}
      <SectionHeader
        title={gridTitle}
        accessory={
          hasStreams &&
          matches.length > 0 && <OnlineCountPill cameras={matches} freshness={freshness} />
        }
      />
    </>
  );

  return (
    <View style={styles.screen}>
      <Stack.Screen options={{ title: t('cameras.title'), headerRight: () => searchButton }} />
      <CameraGrid
        ref={gridRef}
        accessibilityLabel={gridTitle}
        cameras={matches}
        contentContainerStyle={{ paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryContent query={query} skeleton={<CameraGridSkeleton />}>
            {() => <NoSearchResults onReset={resetFilters} />}
          </QueryContent>
        }
        ListFooterComponent={matches.length > 0 ? AdPlacement : null}
      />
      {hasStreams && !isSearching && (
        <Button
          icon="albums"
          shape="floating"
          label={t('cameras.multiView.open')}
          onPress={() => router.navigate('/multi-view')}
          style={[styles.floatingButton, { bottom: insets.bottom + spacing.lg }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  floatingButton: { position: 'absolute', alignSelf: 'center', minHeight: 48 },
});
