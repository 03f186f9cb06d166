import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Freshness } from '@/api/freshness';
import { formatTimestamp } from '@/i18n/format';
import { useNow } from '@/lib/use-now';

import { Banner } from './banner';

interface StaleBannerProps {
  freshness: Freshness;
  style?: StyleProp<ViewStyle>;
}

/** Explains why the data on screen is stale. Renders nothing when there is no fault to explain. */
export function StaleBanner({ freshness, style }: StaleBannerProps) {
  const { t, i18n } = useTranslation();
  const now = useNow();
  if (freshness.status !== 'stale' || freshness.cause === 'refreshing') return null;

  const time = formatTimestamp(freshness.updatedAt, now, i18n.language);
  return (
    <View style={style}>
      <Banner
        color="caution"
        icon={freshness.cause === 'outdated' ? 'time' : 'cloud-offline'}
        title={t(`common.freshness.${freshness.cause}`)}
        message={t('common.freshness.shownAsOf', { time })}
      />
    </View>
  );
}
