import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MessageState } from '@/components/message-state';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  function retryWithoutCache(): void {
    // A cached response that caused the error would cause it again.
    queryClient.clear();
    void retry();
  }

  return (
    <MessageState
      icon="alert-circle"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.actions.retry'), icon: 'refresh', onPress: retryWithoutCache }}
    />
  );
}
