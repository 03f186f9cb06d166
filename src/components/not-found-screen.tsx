import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MessageState } from './message-state';
import { StackScreen } from './stack-screen';

/** For an unknown path, and for an unknown id in a known path. */
export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title="">
      <MessageState
        icon="compass"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{
          label: t('common.notFound.action'),
          icon: 'home',
          onPress: () => router.dismissTo('/'),
        }}
      />
    </StackScreen>
  );
}
