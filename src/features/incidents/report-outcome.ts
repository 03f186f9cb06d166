import type { TFunction } from 'i18next';

import type { Incident } from './use-incidents';

export type ReportOutcome =
  | { status: 'sent'; incident: Incident }
  | { status: 'rate-limited'; retryAfterMin: number }
  | { status: 'outside-province' | 'offline' | 'failed' };

export function isRetryable({ status }: ReportOutcome): boolean {
  return status === 'offline' || status === 'failed';
}

/** The car screen shows these texts too, so none tells the driver to use the phone. */
export function describeReportOutcome(
  outcome: ReportOutcome,
  t: TFunction,
): { title: string; message: string } {
  switch (outcome.status) {
    case 'sent':
      return {
        title: t('incidents.outcome.sent.title'),
        message: t(`incidents.outcome.sent.${outcome.incident.status}`),
      };
    case 'rate-limited':
      return {
        title: t('incidents.outcome.rate-limited.title'),
        message: t('incidents.outcome.rate-limited.message', { count: outcome.retryAfterMin }),
      };
    default:
      return {
        title: t(`incidents.outcome.${outcome.status}.title`),
        message: t(`incidents.outcome.${outcome.status}.message`),
      };
  }
}
