import { useTranslation } from 'react-i18next';

import { MessageState } from '@/components/message-state';

import { filterFlights, type FlightDirection } from './flight-rules';
import type { useFlights } from './use-flights';

interface EmptyBoardProps {
  boards: Record<FlightDirection, ReturnType<typeof useFlights>>;
  direction: FlightDirection;
  searchText: string;
  onDirectionChange: (direction: FlightDirection) => void;
}

/** Says why the board of `direction` lists nothing: it has no flights, or none matches the search. */
export function EmptyBoard({ boards, direction, searchText, onDirectionChange }: EmptyBoardProps) {
  const { t } = useTranslation();
  const { query, freshness, flights } = boards[direction];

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

  const oppositeDirection = direction === 'arr' ? 'dep' : 'arr';
  const hasOppositeMatch = filterFlights(boards[oppositeDirection].flights, searchText).length > 0;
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
