import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { MessageState } from '@/components/message-state';
import { QueryContent } from '@/components/query-content';
import { SearchField } from '@/components/search-field';
import { SectionHeader } from '@/components/section-header';
import { SkeletonRows } from '@/components/skeleton';
import { StackScreen } from '@/components/stack-screen';
import { matchesSearch } from '@/lib/search';
import { useLocation } from '@/services/use-location';

import { createPlaceEndpoint, setEndpoint, setPinField } from './journey-store';
import { type Place, selectPlaces, usePlaces } from './use-places';

const KIND_ICONS = { landmark: 'business', junction: 'location' } as const;

function returnToPlanner(): void {
  router.dismissTo('/planner');
}

export function PlacePickerScreen() {
  const { t } = useTranslation();
  const field = useLocalSearchParams().field === 'origin' ? 'origin' : 'destination';
  const { permission, requestPermission } = useLocation();
  const query = usePlaces();
  const [searchText, setSearchText] = useState('');

  function chooseCurrentLocation(): void {
    void requestPermission();
    setEndpoint(field, { kind: 'current-location' });
    returnToPlanner();
  }

  function chooseOnMap(): void {
    setPinField(field);
    returnToPlanner();
  }

  function choosePlace(place: Place): void {
    setEndpoint(field, createPlaceEndpoint(place));
    returnToPlanner();
  }

  function renderPlaces({ items }: { items: Place[] }) {
    const matches = items.filter((place) => matchesSearch(place.name, searchText));
    if (matches.length === 0) {
      return (
        <Card>
          <MessageState
            icon="search"
            title={t('planner.picker.noMatchTitle')}
            message={t('planner.picker.noMatchMessage')}
            action={{ label: t('planner.picker.chooseOnMap'), icon: 'map', onPress: chooseOnMap }}
          />
        </Card>
      );
    }
    return (
      <>
        <PlaceSection kind="landmark" places={matches} onChoose={choosePlace} />
        <PlaceSection kind="junction" places={matches} onChoose={choosePlace} />
      </>
    );
  }

  return (
    <StackScreen title={t(`planner.${field}.placeholder`)}>
      <SearchField
        placeholder={t('planner.picker.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {searchText === '' && (
        <Card>
          <ListRow
            icon="navigate"
            title={t('common.location.own')}
            subtitle={permission === 'denied' ? t('common.location.denied') : undefined}
            onPress={chooseCurrentLocation}
          />
          <ListRow icon="map" title={t('planner.picker.chooseOnMap')} onPress={chooseOnMap} />
        </Card>
      )}
      <QueryContent
        query={query}
        skeleton={
          <Card>
            <SkeletonRows rowCount={7} rowHeight={46} />
          </Card>
        }
      >
        {renderPlaces}
      </QueryContent>
    </StackScreen>
  );
}

interface PlaceSectionProps {
  kind: Place['kind'];
  places: Place[];
  onChoose: (place: Place) => void;
}

function PlaceSection({ kind, places, onChoose }: PlaceSectionProps) {
  const { t } = useTranslation();
  const sectionPlaces = selectPlaces(places, kind);
  if (sectionPlaces.length === 0) return null;
  return (
    <>
      <SectionHeader title={t(`planner.picker.${kind}`)} />
      <Card>
        {sectionPlaces.map((place) => (
          <ListRow
            key={place.id}
            icon={KIND_ICONS[kind]}
            iconColor="textSecondary"
            title={place.name}
            onPress={() => onChoose(place)}
          />
        ))}
      </Card>
    </>
  );
}
