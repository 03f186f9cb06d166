import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Freshness } from '@/api/freshness';
import { Banner } from '@/components/banner';
import { FreshnessPill } from '@/components/freshness-pill';
import { MessageState } from '@/components/message-state';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { formatLocalDate } from '@/i18n/format';
import { spacing } from '@/theme';

interface ListStatusProps {
  outdatedDutyDate: string | null;
  freshness: Freshness;
}

function formatDutyDate(dutyDate: string, language: string): string {
  return formatLocalDate(dutyDate, language, { day: 'numeric', month: 'long' });
}

function ListStatusPill({ outdatedDutyDate, freshness }: ListStatusProps) {
  const { t } = useTranslation();
  if (outdatedDutyDate) {
    return <StatusPill label={t('pharmacies.outdated.label')} dotColor="warning" />;
  }
  if (freshness.status === 'stale') return <FreshnessPill freshness={freshness} />;
  return <StatusPill label={t('pharmacies.current.label')} dotColor="success" />;
}

export function ListSummary({ openCount, ...status }: ListStatusProps & { openCount: number }) {
  const { t, i18n } = useTranslation();
  const period = status.outdatedDutyDate
    ? t('pharmacies.outdated.period', {
        date: formatDutyDate(status.outdatedDutyDate, i18n.language),
      })
    : t('pharmacies.current.period');
  return (
    <View style={styles.summary}>
      <Text variant="caption" color="textSecondary">
        {period} · {t('pharmacies.count', { count: openCount })}
      </Text>
      <ListStatusPill {...status} />
    </View>
  );
}

export function OutdatedListBanner({ dutyDate }: { dutyDate: string }) {
  const { t, i18n } = useTranslation();
  return (
    <Banner
      color="warning"
      icon="warning"
      title={t('pharmacies.outdated.title')}
      message={t('pharmacies.outdated.message', { date: formatDutyDate(dutyDate, i18n.language) })}
    />
  );
}

export function MissingListState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <MessageState
      icon="medkit"
      title={t('pharmacies.empty.title')}
      message={t('pharmacies.empty.message')}
      action={{ label: t('common.actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
