import type { TFunction } from 'i18next';

import { describeReportOutcome, type ReportOutcome } from '@/features/incidents/report-outcome';
import { SECOND_MS } from '@/lib/time';
import type { CarMessage } from '@/services/car-screen';

const CONFIRMATION_TIMEOUT_MS = 30 * SECOND_MS;
const SUCCESS_DURATION_MS = 8 * SECOND_MS;

export function buildConfirmationMessage(onConfirm: () => void, t: TFunction): CarMessage {
  return {
    title: t('incidents.report.confirmTitle'),
    message: t('car.report.confirm'),
    confirmButton: { title: t('incidents.report.send'), onPress: onConfirm },
    dismissTitle: t('common.actions.cancel'),
    autoDismissMs: CONFIRMATION_TIMEOUT_MS,
  };
}

export function buildSendingMessage(t: TFunction): CarMessage {
  return {
    title: t('incidents.report.action'),
    message: t('car.report.sending'),
    dismissTitle: t('common.actions.close'),
  };
}

export function buildNoLocationMessage(cause: 'denied' | 'unavailable', t: TFunction): CarMessage {
  return {
    title: t('car.report.noLocation'),
    message: t(`car.report.${cause}`),
    dismissTitle: t('incidents.report.done'),
  };
}

/**
 * A failure stays until the driver dismisses it. It has no retry button, because two more messages
 * would exceed Android Auto's five screens per task.
 */
export function buildOutcomeMessage(outcome: ReportOutcome, t: TFunction): CarMessage {
  return {
    ...describeReportOutcome(outcome, t),
    dismissTitle: t('incidents.report.done'),
    autoDismissMs: outcome.status === 'sent' ? SUCCESS_DURATION_MS : undefined,
  };
}
