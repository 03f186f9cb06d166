import { useScrollToTop } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, CardRow } from '@/components/card';
import { FreshnessPill } from '@/components/freshness-pill';
import { QueryContent } from '@/components/query-content';
import { SectionHeader } from '@/components/section-header';
import { SkeletonRows } from '@/components/skeleton';
import { StaleBanner } from '@/components/stale-banner';
import { useScreenListProps } from '@/components/use-screen-scroll-props';
import { AdPlacement } from '@/features/premium/ad-placement';
import { useNow } from '@/lib/use-now';
import { spacing } from '@/theme';

import { EmptyBoard } from './empty-board';
import { FlightRow } from './flight-row';
import {
  filterFlights,
  type Flight,
  type FlightDirection,
  groupFlightsByDay,
} from './flight-rules';
import { formatDayTitle } from './flight-text';
import { useFlights } from './use-flights';

interface FlightBoardProps {
  /** Scrolls with the flights. */
  header: ReactNode;
  direction: FlightDirection;
  searchText: string;
  onDirectionChange: (direction: FlightDirection) => void;
}

export function FlightBoard({
  header,
  direction,
  searchText,
  onDirectionChange,
}: FlightBoardProps) {
  const { t } = useTranslation();
  const now = useNow();
  const insets = useSafeAreaInsets();
  const listProps = useScreenListProps(styles.content);
  const listRef = useRef<SectionList<Flight, { dayOffset: number }>>(null);
  useScrollToTop(listRef);
  // Both are loaded, so that switching is immediate and works offline.
  const boards = { arr: useFlights('arr'), dep: useFlights('dep') };
  const { query, freshness, flights } = boards[direction];
  const sections = groupFlightsByDay(filterFlights(flights, searchText), now).map((day) => ({
    dayOffset: day.dayOffset,
    data: day.flights,
  }));
  const firstDayOffset = sections[0]?.dayOffset ?? 0;

  function renderDayHeader(dayOffset: number) {
    return (
      <View style={styles.dayHeader}>
        <SectionHeader
          title={formatDayTitle(dayOffset, now, t)}
          accessory={dayOffset === firstDayOffset && <FreshnessPill freshness={freshness} />}
        />
      </View>
    );
  }

  function renderTodayCard(content: ReactNode): ReactNode {
    return (
      <>
        {renderDayHeader(0)}
        <Card>{content}</Card>
      </>
    );
  }

  return (
    <SectionList
      {...listProps}
      ref={listRef}
      style={{ marginTop: insets.top }}
      sections={sections}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        <>
          {header}
          <StaleBanner freshness={freshness} />
        </>
      }
      renderSectionHeader={({ section }) => renderDayHeader(section.dayOffset)}
      renderItem={({ item, index, section }) => (
        <CardRow index={index} rowCount={section.data.length}>
          <FlightRow flight={item} />
        </CardRow>
      )}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={renderTodayCard(<SkeletonRows rowCount={7} />)}>
          {() =>
            renderTodayCard(
              <EmptyBoard
                boards={boards}
                direction={direction}
                searchText={searchText}
                onDirectionChange={onDirectionChange}
              />,
            )
          }
        </QueryContent>
      }
      ListFooterComponent={sections.length > 0 ? AdPlacement : null}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  // A day's rows join into one card.
  content: { gap: 0 },
  dayHeader: { paddingVertical: spacing.md },
  footer: { paddingTop: spacing.md },
});
