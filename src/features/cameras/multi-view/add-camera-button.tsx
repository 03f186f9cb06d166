import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { openPaywall } from '@/features/premium/open-paywall';
import { PremiumBadge } from '@/features/premium/premium-badge';

import { STREAM_LIMITS } from './use-multi-view';

interface AddCameraButtonProps {
  streamCount: number;
  limit: number;
  onAdd: () => void;
}

function offerUpgrade(): void {
  openPaywall('cameras');
}

/** At the free limit it leads to the paywall. At the premium limit it is disabled. */
export function AddCameraButton({ streamCount, limit, onAdd }: AddCameraButtonProps) {
  const { t } = useTranslation();
  const isAtPremiumLimit = streamCount >= STREAM_LIMITS.premium;
  const needsUpgrade = streamCount >= limit && !isAtPremiumLimit;
  return (
    <>
      <Button
        icon="add"
        variant="secondary"
        label={t('cameras.multiView.addWithCount', { streamCount, limit })}
        isDisabled={isAtPremiumLimit}
        onPress={needsUpgrade ? offerUpgrade : onAdd}
      />
      {needsUpgrade && (
        <Card>
          <ListRow
            icon="albums"
            title={t('cameras.multiView.upgrade', { limit: STREAM_LIMITS.premium })}
            accessory={<PremiumBadge />}
            onPress={offerUpgrade}
          />
        </Card>
      )}
      {isAtPremiumLimit && (
        <Text variant="caption" color="textSecondary" isCentred>
          {t('cameras.multiView.limitReached', { limit })}
        </Text>
      )}
    </>
  );
}
