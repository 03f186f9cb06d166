import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { showToast } from '@/components/toast';
import { openDirections } from '@/lib/directions';

import { useJourneyStore } from '../journey-store';
import type { Journey } from '../use-journey';

export function DirectionsButton({ journey: { origin, destination } }: { journey: Journey }) {
  const { t } = useTranslation();
  const isFromCurrentLocation = useJourneyStore(
    (state) => state.origin?.kind === 'current-location',
  );

  function openMapsApp(): void {
    if (!destination) return;
    // With an explicit origin, the maps apps show a preview instead of starting navigation.
    openDirections(destination, isFromCurrentLocation ? undefined : origin).catch(() =>
      showToast(t('planner.directionsFailed')),
    );
  }

  return (
    <Button
      icon="map"
      label={t('planner.openInMaps')}
      isDisabled={!destination}
      onPress={openMapsApp}
    />
  );
}
