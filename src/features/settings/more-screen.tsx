import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { TabScreen } from '@/components/tab-screen';
import { openPaywall } from '@/features/premium/open-paywall';
import { useIsPremium } from '@/stores/entitlement';

const FEATURES = [
  { name: 'cameras', icon: 'videocam' },
  { name: 'pharmacies', icon: 'medkit' },
  { name: 'planner', icon: 'git-branch' },
  { name: 'alerts', icon: 'notifications' },
  { name: 'voice', icon: 'mic' },
] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <TabScreen title={t('common.tabs.more')}>
      <Card>
        {FEATURES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`${name}.title`)}
            subtitle={t(`settings.more.${name}`)}
            onPress={() => router.navigate(`/${name}`)}
          />
        ))}
      </Card>
      <Card>
        <ListRow
          icon="star"
          title={t('premium.badge')}
          subtitle={t('settings.more.premium')}
          accessory={
            isPremium && <Badge color="success" label={t('settings.more.premiumActive')} />
          }
          onPress={() => openPaywall()}
        />
      </Card>
      <Card>
        <ListRow
          icon="color-palette"
          title={t('settings.appearance.title')}
          onPress={() => router.navigate('/appearance')}
        />
        <ListRow
          icon="information-circle"
          title={t('settings.about.title')}
          onPress={() => router.navigate('/about')}
        />
      </Card>
    </TabScreen>
  );
}
