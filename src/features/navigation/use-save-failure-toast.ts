import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { useSaveFailureCount } from '@/stores/create-persisted-store';

export function useSaveFailureToast(): void {
  const { t } = useTranslation();
  useEffect(() => useSaveFailureCount.subscribe(() => showToast(t('common.saveFailed'))), [t]);
}
