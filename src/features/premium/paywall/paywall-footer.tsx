import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useIsPremium } from '@/stores/entitlement';
import { spacing } from '@/theme';

import type { StoreAction } from './use-store-actions';

interface PaywallFooterProps {
  runningAction: StoreAction | null;
  onAction: (action: StoreAction) => void;
}

export function PaywallFooter({ runningAction, onAction }: PaywallFooterProps) {
  const { t } = useTranslation();
  const actions: StoreAction[] = useIsPremium() ? ['manage'] : ['restore', 'manage'];
  return (
    <View style={styles.footer}>
      <View style={styles.row}>
        {actions.map((action) => (
          <Button
            key={action}
            variant="plain"
            label={t(`premium.actions.${action}`)}
            isLoading={runningAction === action}
            isDisabled={runningAction !== null}
            onPress={() => onAction(action)}
          />
        ))}
      </View>
      <Text variant="footnote" color="textSecondary" isCentred>
        {t('premium.offer.renewal')}
      </Text>
      <View style={styles.row}>
        <LegalLink page="terms" />
        <LegalLink page="privacy" />
      </View>
    </View>
  );
}

function LegalLink({ page }: { page: 'terms' | 'privacy' }) {
  const { t } = useTranslation();
  const title = t(`premium.${page}.title`);
  return (
    <Touchable
      role="link"
      accessibilityLabel={title}
      onPress={() => router.navigate(`/${page}`)}
      style={styles.link}
    >
      <Text variant="footnote" color="textSecondary" style={styles.linkText}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: -spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
  link: { justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
