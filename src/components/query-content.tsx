import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasLastRequestFailed } from '@/api/freshness';
import { useIsOnline } from '@/api/use-freshness';

import { MessageState } from './message-state';

interface QueryFallbackProps<T> {
  query: UseQueryResult<T>;
  skeleton: ReactNode;
}

interface QueryContentProps<T> extends QueryFallbackProps<T> {
  children: (data: T) => ReactNode;
}

/** Shows data whenever there is any, so that a failed refresh never hides cached content. */
export function QueryContent<T>({ query, skeleton, children }: QueryContentProps<T>) {
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return children(query.data);
}

/** The loading or error state of a `query` that has no data. */
export function QueryFallback<T>({ query, skeleton }: QueryFallbackProps<T>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!hasLastRequestFailed(query)) return skeleton;
  return (
    <MessageState
      icon="cloud-offline"
      title={t('common.loadError.title')}
      message={isOnline ? t('common.loadError.unreachable') : t('common.loadError.offline')}
      action={{
        label: t('common.actions.retry'),
        icon: 'refresh',
        onPress: () => void query.refetch(),
      }}
    />
  );
}
