import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';
import type { MapMarker, MapViewProps } from '@/services/map-view';

import { buildAircraftAppearance } from './aircraft-appearance';
import { AIRPORT_POSITION, type NearbyAircraft } from './aircraft-rules';
import { formatCallsign } from './aircraft-text';

interface AircraftMapProps extends Pick<MapViewProps, 'focus' | 'padding'> {
  aircraftList: NearbyAircraft[];
  selectedId: string | undefined;
  isLive: boolean;
  /** Receives the id of the marker that was tapped, or undefined for a tap on the map. */
  onSelect: (id: string | undefined) => void;
}

export function AircraftMap({
  aircraftList,
  selectedId,
  isLive,
  onSelect,
  ...viewport
}: AircraftMapProps) {
  const { t } = useTranslation();
  const { MapView } = useServices();

  const airportMarker: MapMarker = {
    id: 'airport',
    position: AIRPORT_POSITION,
    appearance: { kind: 'label', color: 'text', text: t('flights.airportCode') },
    accessibilityLabel: t('flights.airport'),
  };
  const aircraftMarkers = aircraftList.map((aircraft) => ({
    id: aircraft.icao24,
    position: { lat: aircraft.lat, lng: aircraft.lng },
    appearance: buildAircraftAppearance(aircraft, {
      isSelected: aircraft.icao24 === selectedId,
      isLive,
    }),
    accessibilityLabel: formatCallsign(aircraft),
  }));

  return (
    <MapView
      accessibilityLabel={t('flights.aircraft.map')}
      markers={[airportMarker, ...aircraftMarkers]}
      onPress={() => onSelect(undefined)}
      onMarkerPress={onSelect}
      {...viewport}
    />
  );
}
