import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/button';
import { SearchField } from '@/components/search-field';
import { SegmentedControl } from '@/components/segmented-control';
import { TabHeader } from '@/components/tab-screen';
import { joinDetails } from '@/lib/text';
import { useFontScale } from '@/theme';

import { AirportRoadCard } from './airport-road-card';
import { FlightBoard } from './flight-board';
import type { FlightDirection } from './flight-rules';

const DIRECTIONS: FlightDirection[] = ['arr', 'dep'];
/** On a narrower screen, or with larger text, the code would wrap onto a line of its own. */
const MIN_WIDTH_FOR_AIRPORT_CODE = 350;

export function FlightsScreen() {
  const { t } = useTranslation();
  const [direction, setDirection] = useState<FlightDirection>('arr');
  const [searchText, setSearchText] = useState('');
  const { width } = useWindowDimensions();
  const isAirportCodeShown = width / useFontScale() >= MIN_WIDTH_FOR_AIRPORT_CODE;

  const header = (
    <>
      <TabHeader
        title={t('common.tabs.flights')}
        subtitle={joinDetails(t('flights.airport'), isAirportCodeShown && t('flights.airportCode'))}
        headerAccessory={
          <Button
            variant="secondary"
            shape="pill"
            icon="map"
            label={t('flights.aircraft.title')}
            onPress={() => router.navigate('/aircraft')}
          />
        }
      />
      <SegmentedControl
        options={DIRECTIONS.map((value) => ({ value, label: t(`flights.direction.${value}`) }))}
        value={direction}
        onChange={setDirection}
      />
      <SearchField
        placeholder={t('flights.search.placeholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {/* Hidden during a search, so that the first results stay above the keyboard. */}
      {searchText === '' && <AirportRoadCard />}
    </>
  );

  return (
    <FlightBoard
      header={header}
      direction={direction}
      searchText={searchText}
      onDirectionChange={setDirection}
    />
  );
}
