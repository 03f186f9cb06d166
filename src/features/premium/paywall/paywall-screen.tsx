import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useHeaderHeight } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { IllustratedScreen } from '@/components/illustrated-screen';
import { useIsPremium } from '@/stores/entitlement';
import { spacing } from '@/theme';

import { BENEFITS } from '../open-paywall';
import { BenefitList } from './benefit-list';
import { NoticeBanner } from './notice-banner';
import { OfferSection } from './offer-section';
import { PaywallFooter } from './paywall-footer';
import { PaywallHeader } from './paywall-header';
import { SubscriptionStatus } from './subscription-status';
import { useStoreActions } from './use-store-actions';

export function PaywallScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const headerHeight = useHeaderHeight();
  const isPremium = useIsPremium();
  const { notice, runningAction, runAction } = useStoreActions();
  const isNewSubscriber = notice === 'purchased' || notice === 'restored';

  return (
    <IllustratedScreen headerHeight={headerHeight}>
      {/* Hiding the header instead would remount the modal on iOS. */}
      <Stack.Screen options={{ headerTransparent: true, headerLeft: () => <CloseButton /> }} />
      <PaywallHeader />
      <BenefitList leadingBenefit={BENEFITS.find((benefit) => benefit === params.benefit)} />
      {notice && <NoticeBanner notice={notice} />}
      {isPremium && !isNewSubscriber && <SubscriptionStatus />}
      {isPremium ? (
        <Button label={t('premium.actions.continue')} onPress={() => router.back()} />
      ) : (
        <OfferSection
          isBuying={runningAction === 'buy'}
          isDisabled={runningAction === 'restore' || notice === 'pending'}
          onBuy={() => runAction('buy')}
        />
      )}
      <PaywallFooter runningAction={runningAction} onAction={runAction} />
    </IllustratedScreen>
  );
}

function CloseButton() {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="close"
      variant="scrim"
      accessibilityLabel={t('common.actions.close')}
      onPress={() => router.back()}
      style={styles.closeButton}
    />
  );
}

const styles = StyleSheet.create({
  // iOS draws a capsule around a header item, in which a margin would move the button off centre.
  closeButton: { marginLeft: Platform.OS === 'ios' ? 0 : spacing.sm },
});
