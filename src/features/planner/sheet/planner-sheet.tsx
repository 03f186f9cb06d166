import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFreshness } from '@/api/use-freshness';
import { Button } from '@/components/button';
import { MapSheet, type MapSheetHandle, type MapSheetProps } from '@/components/map-sheet';
import { MessageState } from '@/components/message-state';
import { QueryContent } from '@/components/query-content';
import { TRAFFIC_STALE_AFTER_MS } from '@/features/routes/route-rules';
import { spacing, useFontScale } from '@/theme';

import { openPlacePicker } from '../endpoint-card';
import { useJourneyStore } from '../journey-store';
import type { Journey } from '../use-journey';
import type { PlanResult } from '../use-route-plan';
import { DirectionsButton } from './directions-button';
import { EndpointPromptButton, EndpointSuggestions } from './endpoint-prompt';
import { PlanDetails } from './plan-details';
import { PlanSkeleton, PlanSummary } from './plan-summary';
import { SheetHeading } from './sheet-heading';

const COLLAPSED_HEIGHT = 92;

type SheetContent = Pick<MapSheetProps, 'header' | 'children' | 'footer'>;

interface PlannerSheetProps extends Omit<MapSheetProps, keyof SheetContent | 'ref'> {
  journey: Journey;
  query: UseQueryResult<PlanResult>;
}

/** One sheet for every state, so that it keeps its position when its content changes. */
export function PlannerSheet({ journey, query, ...layout }: PlannerSheetProps) {
  const content = useSheetContent(journey, query);
  // With its footer, the collapsed sheet must stay lower than the resting one.
  const collapsedHeight = Math.min(COLLAPSED_HEIGHT * useFontScale(), layout.restingHeight / 2);
  const sheetRef = useRef<MapSheetHandle>(null);

  // Each change of the journey needs the map in view: to drop a pin, or to see the new plan.
  useEffect(() => useJourneyStore.subscribe(() => sheetRef.current?.snapToRestingHeight()), []);

  return <MapSheet ref={sheetRef} collapsedHeight={collapsedHeight} {...layout} {...content} />;
}

function useSheetContent(journey: Journey, query: UseQueryResult<PlanResult>): SheetContent {
  const { t } = useTranslation();
  // The server computes a plan on request, so the time of the response is the time of its data.
  const plannedAt = new Date(query.dataUpdatedAt).toISOString();
  const freshness = useFreshness(query, plannedAt, TRAFFIC_STALE_AFTER_MS);
  const { promptedField, locationProblem } = journey;
  const plan = query.data?.plan;

  if (promptedField) {
    return {
      header: (
        <SheetHeading
          title={t(`planner.${promptedField}.prompt`)}
          message={t('planner.promptHint')}
        />
      ),
      children: <EndpointSuggestions field={promptedField} locationProblem={locationProblem} />,
      footer: <EndpointPromptButton field={promptedField} />,
    };
  }
  if (!plan) {
    return {
      header: null,
      children: (
        <QueryContent query={query} skeleton={<PlanSkeleton />}>
          {({ refusal }) =>
            refusal && (
              <MessageState
                icon="trail-sign"
                title={t(`planner.refusal.${refusal}.title`)}
                message={t(`planner.refusal.${refusal}.message`)}
              />
            )
          }
        </QueryContent>
      ),
      footer:
        query.data?.refusal === 'samePosition' ? (
          <Button
            icon="search"
            label={t('planner.changeDestination')}
            onPress={() => openPlacePicker('destination')}
          />
        ) : (
          <DirectionsButton journey={journey} />
        ),
    };
  }
  if (plan.isDetour) {
    return {
      header: (
        <SheetHeading title={t('planner.detour.title')} message={t('planner.detour.message')} />
      ),
      children: (
        <>
          <View style={styles.detour}>
            <DirectionsButton journey={journey} />
            <PlanSummary plan={plan} freshness={freshness} />
          </View>
          <PlanDetails plan={plan} freshness={freshness} />
        </>
      ),
    };
  }
  return {
    header: <PlanSummary plan={plan} freshness={freshness} />,
    children: <PlanDetails plan={plan} freshness={freshness} />,
    footer: <DirectionsButton journey={journey} />,
  };
}

const styles = StyleSheet.create({
  detour: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
