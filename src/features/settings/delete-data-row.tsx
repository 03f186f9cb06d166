import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { ListRow } from '@/components/list-row';
import { showToast } from '@/components/toast';
import { useServices } from '@/services';
import { resetPersonalStores } from '@/stores';

export function DeleteDataRow() {
  const { t } = useTranslation();
  const { device } = useServices().backend;
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  const deletion = useMutation({
    mutationFn: device.deleteDevice,
    onSuccess: () => {
      resetPersonalStores();
      showToast(t('settings.deleteData.done'));
    },
    onError: () => showToast(t('settings.deleteData.failed')),
    onSettled: closeDialog,
  });

  return (
    <>
      <ListRow
        icon="trash"
        iconColor="danger"
        title={t('settings.deleteData.title')}
        subtitle={t('settings.deleteData.subtitle')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="trash"
          iconColor="danger"
          title={t('settings.deleteData.confirmTitle')}
          message={t('settings.deleteData.confirmMessage')}
          onDismiss={closeDialog}
        >
          <Button
            variant="brand"
            label={t('settings.deleteData.confirm')}
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
          <Button
            variant="secondary"
            label={t('common.actions.cancel')}
            isDisabled={deletion.isPending}
            onPress={closeDialog}
          />
        </Dialog>
      )}
    </>
  );
}
