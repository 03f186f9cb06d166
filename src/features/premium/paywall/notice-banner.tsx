import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/banner';
import type { IconName } from '@/components/icon';
import type { ColorName } from '@/theme';

import type { Notice } from './use-store-actions';

const APPEARANCES: Record<Notice, { icon: IconName; color: ColorName }> = {
  purchased: { icon: 'checkmark-circle', color: 'success' },
  restored: { icon: 'checkmark-circle', color: 'success' },
  pending: { icon: 'hourglass', color: 'caution' },
  cancelled: { icon: 'information-circle', color: 'accent' },
  refused: { icon: 'alert-circle', color: 'danger' },
  nothingToRestore: { icon: 'information-circle', color: 'accent' },
  unreachable: { icon: 'cloud-offline', color: 'caution' },
  manageFailed: { icon: 'alert-circle', color: 'caution' },
};

export function NoticeBanner({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const title = t(`premium.notices.${notice}.title`);
  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <Banner
      title={title}
      message={t(`premium.notices.${notice}.message`)}
      {...APPEARANCES[notice]}
    />
  );
}
