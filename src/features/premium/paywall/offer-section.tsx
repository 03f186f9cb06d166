import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { SkeletonRows } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useServices } from '@/services';
import type { Offer } from '@/services/billing';
import { corners, createThemedStyles } from '@/theme';

const OFFER_ROW_HEIGHT = 60;

interface OfferSectionProps {
  isBuying: boolean;
  isDisabled: boolean;
  onBuy: () => void;
}

/** The store's price and the Buy button, or the reason why there is no price. */
export function OfferSection({ isBuying, isDisabled, onBuy }: OfferSectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { billing } = useServices();
  const query = useQuery({ queryKey: ['offer'], queryFn: () => billing.getOffer() });
  const offer = query.data;

  if (!offer && !query.isFetching) {
    const cause = query.isError ? 'failed' : 'unavailable';
    return (
      <>
        <Banner
          color="caution"
          icon={query.isError ? 'cloud-offline' : 'storefront'}
          title={t(`premium.offer.${cause}.title`)}
          message={t(`premium.offer.${cause}.message`)}
        />
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.actions.retry')}
          onPress={() => void query.refetch()}
        />
      </>
    );
  }
  return (
    <>
      <View style={[styles.card, offer && styles.loadedCard]}>
        {offer ? (
          <OfferRow offer={offer} />
        ) : (
          <SkeletonRows rowCount={1} rowHeight={OFFER_ROW_HEIGHT} />
        )}
      </View>
      <Button
        label={t('premium.actions.buy')}
        isLoading={isBuying}
        isDisabled={isDisabled || !offer}
        onPress={onBuy}
      />
    </>
  );
}

function OfferRow({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const period = t('premium.offer.period');
  const hint = t('premium.offer.cancelAnytime');
  return (
    <ListRow
      title={period}
      subtitle={hint}
      accessibilityLabel={`${period} ${offer.displayPrice}, ${hint}`}
      accessory={<Text variant="value">{offer.displayPrice}</Text>}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    ...corners.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  loadedCard: { borderColor: colors.accent },
}));
