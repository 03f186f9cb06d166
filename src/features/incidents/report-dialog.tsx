import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import type { IconName } from '@/components/icon';
import type { Position } from '@/lib/geometry';
import { useServices } from '@/services';
import type { ColorName } from '@/theme';

import { describeReportOutcome, isRetryable, type ReportOutcome } from './report-outcome';
import { ReportPreview } from './report-preview';
import { sendAccidentReport } from './send-accident-report';

const OUTCOME_ICONS: Record<ReportOutcome['status'], { icon: IconName; iconColor: ColorName }> = {
  sent: { icon: 'checkmark-circle', iconColor: 'success' },
  'rate-limited': { icon: 'time', iconColor: 'caution' },
  'outside-province': { icon: 'map', iconColor: 'caution' },
  offline: { icon: 'cloud-offline', iconColor: 'caution' },
  failed: { icon: 'alert-circle', iconColor: 'danger' },
};

interface ReportDialogProps {
  reportId: string;
  position: Position;
  onClose: () => void;
}

/** Asks for confirmation, sends the report and shows its outcome. */
export function ReportDialog({ reportId, position, onClose }: ReportDialogProps) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const [isSending, setIsSending] = useState(false);
  const [outcome, setOutcome] = useState<ReportOutcome>();

  async function sendReport(): Promise<void> {
    setIsSending(true);
    const result = await sendAccidentReport(backend, reportId, position);
    setIsSending(false);
    setOutcome(result);
    AccessibilityInfo.announceForAccessibility(describeReportOutcome(result, t).title);
  }

  // A request in flight cannot be withdrawn, so the dialog stays open for its outcome.
  function closeUnlessSending(): void {
    if (!isSending) onClose();
  }

  function renderSendButtons(sendLabel: string) {
    return (
      <>
        <Button
          variant="brand"
          label={sendLabel}
          isLoading={isSending}
          onPress={() => void sendReport()}
        />
        <Button
          variant="secondary"
          label={t('common.actions.cancel')}
          isDisabled={isSending}
          onPress={onClose}
        />
      </>
    );
  }

  if (!outcome) {
    return (
      <Dialog
        icon="megaphone"
        iconColor="danger"
        title={t('incidents.report.confirmTitle')}
        message={t('incidents.report.confirmMessage')}
        onDismiss={closeUnlessSending}
      >
        <ReportPreview position={position} />
        {renderSendButtons(t('incidents.report.send'))}
      </Dialog>
    );
  }
  return (
    <Dialog
      {...OUTCOME_ICONS[outcome.status]}
      {...describeReportOutcome(outcome, t)}
      onDismiss={closeUnlessSending}
    >
      {isRetryable(outcome) ? (
        renderSendButtons(t('common.actions.retry'))
      ) : (
        <Button label={t('incidents.report.done')} onPress={onClose} />
      )}
    </Dialog>
  );
}
