import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { spacing } from '@/theme';

import { openPlacePicker } from '../endpoint-card';
import {
  createPlaceEndpoint,
  type EndpointField,
  setEndpoint,
  setPinField,
  useJourneyStore,
} from '../journey-store';
import type { LocationProblem } from '../use-current-position';
import { selectPlaces, usePlaces } from '../use-places';

interface EndpointSuggestionsProps {
  field: EndpointField;
  locationProblem: LocationProblem | undefined;
}

export function EndpointSuggestions({ field, locationProblem }: EndpointSuggestionsProps) {
  const { t } = useTranslation();
  const landmarks = selectPlaces(usePlaces().data?.items ?? [], 'landmark');
  return (
    <View style={styles.suggestions}>
      {locationProblem && (
        <Banner
          icon="navigate"
          color={locationProblem.cause === 'undetermined' ? 'accent' : 'caution'}
          title={t(`planner.location.${locationProblem.cause}.title`)}
          message={t(`planner.location.${locationProblem.cause}.message`)}
          onPress={locationProblem.onResolve}
        />
      )}
      <View style={styles.chips}>
        {landmarks.map((place) => (
          <Chip
            key={place.id}
            label={place.name}
            onPress={() => setEndpoint(field, createPlaceEndpoint(place))}
          />
        ))}
      </View>
    </View>
  );
}

/** Opens the picker, or cancels a choice on the map that began there. */
export function EndpointPromptButton({ field }: { field: EndpointField }) {
  const { t } = useTranslation();
  const isChoosingOnMap = useJourneyStore((state) => state.pinField !== null);
  return isChoosingOnMap ? (
    <Button
      variant="secondary"
      label={t('common.actions.cancel')}
      onPress={() => setPinField(null)}
    />
  ) : (
    <Button
      icon="search"
      label={t('planner.picker.search')}
      onPress={() => openPlacePicker(field)}
    />
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
