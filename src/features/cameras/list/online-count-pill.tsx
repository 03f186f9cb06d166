import { useTranslation } from 'react-i18next';

import type { Freshness } from '@/api/freshness';
import { FreshnessPill } from '@/components/freshness-pill';
import { StatusPill } from '@/components/status-pill';

import type { Camera } from '../camera-rules';

interface OnlineCountPillProps {
  cameras: Camera[];
  freshness: Freshness;
}

/** A list that is not live shows its age instead of a count. */
export function OnlineCountPill({ cameras, freshness }: OnlineCountPillProps) {
  const { t } = useTranslation();
  if (freshness.status !== 'live') return <FreshnessPill freshness={freshness} />;

  const onlineCount = cameras.filter((camera) => camera.online).length;
  return (
    <StatusPill
      label={t('cameras.onlineCount', { online: onlineCount, total: cameras.length })}
      dotColor={onlineCount > 0 ? 'success' : 'textSecondary'}
    />
  );
}
