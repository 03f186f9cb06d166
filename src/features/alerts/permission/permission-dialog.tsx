import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';

import { usePushPermission } from './use-push-permission';

/** Gives the reason before the system prompt, which iOS shows only once. */
export function PermissionDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { requestPermission } = usePushPermission();
  return (
    <Dialog
      icon="notifications"
      title={t('alerts.permission.title')}
      message={t('alerts.permission.reason')}
      onDismiss={onClose}
    >
      <Button
        label={t('alerts.permission.allow')}
        onPress={() => {
          void requestPermission();
          onClose();
        }}
      />
      <Button variant="secondary" label={t('alerts.permission.postpone')} onPress={onClose} />
    </Dialog>
  );
}
