import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { FreshnessPill } from '@/components/freshness-pill';
import { MessageState } from '@/components/message-state';
import { QueryContent } from '@/components/query-content';
import { SectionHeader } from '@/components/section-header';
import { SkeletonRows } from '@/components/skeleton';
import { StaleBanner } from '@/components/stale-banner';
import { useNow } from '@/lib/use-now';

import { FlightRow } from './flight-row';
import { filterFlights, type FlightDirection, groupFlightsByDay } from './flight-rules';
import { formatDayTitle } from './flight-text';
import { useFlights } from './use-flights';

interface FlightBoardProps {
  direction: FlightDirection;
  searchText: string;
  onDirectionChange: (direction: FlightDirection) => void;
}

export function FlightBoard({ direction, searchText, onDirectionChange }: FlightBoardProps) {
  const { t } = useTranslation();
  const now = useNow();
  const oppositeDirection = direction === 'arr' ? 'dep' : 'arr';
  // Both are loaded, so that switching is immediate and works offline.
  const boards = { arr: useFlights('arr'), dep: useFlights('dep') };
  const { query, freshness, flights } = boards[direction];
  const days = groupFlightsByDay(filterFlights(flights, searchText), now);

  function renderDay(dayOffset: number, content: ReactNode, isFirst = true): ReactNode {
    return (
      <Fragment key={dayOffset}>
        <SectionHeader
          title={formatDayTitle(dayOffset, now, t)}
          accessory={isFirst && <FreshnessPill freshness={freshness} />}
        />
        <Card>{content}</Card>
      </Fragment>
    );
  }

  function renderEmptyState(): ReactNode {
    if (flights.length === 0) {
      const cause = freshness.status === 'live' ? 'empty' : 'noData';
      return (
        <MessageState
          icon="airplane"
          title={t(`flights.${cause}.title`)}
          message={t(`flights.${cause}.message`)}
          action={{
            label: t('flights.refresh'),
            icon: 'refresh',
            onPress: () => void query.refetch(),
          }}
        />
      );
    }
    const hasOppositeMatch =
      filterFlights(boards[oppositeDirection].flights, searchText).length > 0;
    const switchAction = {
      label: t(`flights.search.switchTo.${oppositeDirection}`),
      onPress: () => onDirectionChange(oppositeDirection),
    };
    return (
      <MessageState
        icon="search"
        title={t('flights.search.noMatch')}
        message={t('flights.search.hint')}
        action={hasOppositeMatch ? switchAction : undefined}
      />
    );
  }

  function renderDays(): ReactNode {
    if (days.length === 0) return renderDay(0, renderEmptyState());
    return days.map((day, index) => {
      const rows = day.flights.map((flight) => <FlightRow key={flight.id} flight={flight} />);
      return renderDay(day.dayOffset, rows, index === 0);
    });
  }

  return (
    <>
      <StaleBanner freshness={freshness} />
      <QueryContent query={query} skeleton={renderDay(0, <SkeletonRows rowCount={7} />)}>
        {renderDays}
      </QueryContent>
    </>
  );
}
