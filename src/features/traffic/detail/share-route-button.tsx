import { createURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { showToast } from '@/components/toast';
import type { Route } from '@/features/routes/route-rules';
import { describeRoute } from '@/features/routes/route-text';
import { formatTimestamp } from '@/i18n/format';
import { useNow } from '@/lib/use-now';

export function ShareRouteButton({ route }: { route: Route }) {
  const { t, i18n } = useTranslation();
  const now = useNow();

  function shareRoute(): void {
    const message = t('traffic.detail.shareMessage', {
      description: describeRoute(route, t),
      time: formatTimestamp(route.updatedAt ?? now, now, i18n.language),
      url: createURL(`routes/${route.id}`),
    });
    Share.share({ message }).catch(() => showToast(t('traffic.detail.shareFailed')));
  }

  return (
    <IconButton
      icon={Platform.OS === 'android' ? 'share-social-outline' : 'share-outline'}
      accessibilityLabel={t('traffic.detail.share')}
      onPress={shareRoute}
    />
  );
}
