import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Dialog } from './dialog';

interface TimePickerDialogProps {
  title: string;
  onConfirm: () => void;
  onDismiss: () => void;
  children: ReactNode;
}

/** The dialog around a time control that has no dialog of its own. */
export function TimePickerDialog({ title, onConfirm, onDismiss, children }: TimePickerDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog icon="time" title={title} onDismiss={onDismiss}>
      {children}
      <Button label={t('alerts.confirmTime')} onPress={onConfirm} />
      <Button variant="secondary" label={t('common.actions.cancel')} onPress={onDismiss} />
    </Dialog>
  );
}
