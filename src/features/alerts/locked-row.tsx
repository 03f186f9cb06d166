import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/list-row';
import { Touchable } from '@/components/touchable';
import { type Benefit, openPaywall } from '@/features/premium/open-paywall';
import { PremiumBadge } from '@/features/premium/premium-badge';

interface LockedRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  benefit: Benefit;
}

export function LockedRow({ benefit, ...row }: LockedRowProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityLabel={`${row.title}, ${t('premium.badge')}`}
      onPress={() => openPaywall(benefit)}
      style={styles.row}
    >
      <ListRow {...row} accessory={<PremiumBadge />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', minHeight: 56 },
});
