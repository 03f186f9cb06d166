import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CardBody } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { corners, createThemedStyles, spacing } from '@/theme';

import { type Benefit, BENEFITS } from '../open-paywall';

const BENEFIT_ICONS: Record<Benefit, IconName> = {
  'no-ads': 'eye-off',
  chart: 'stats-chart',
  routes: 'notifications',
  reminders: 'alarm',
  summaries: 'sunny',
  plateaus: 'snow',
  cameras: 'albums',
};

export function BenefitList({ leadingBenefit }: { leadingBenefit: Benefit | undefined }) {
  const styles = useStyles();
  return (
    <Card>
      <CardBody style={styles.list}>
        {leadingBenefit && <BenefitRow benefit={leadingBenefit} isHighlighted />}
        {BENEFITS.filter((benefit) => benefit !== leadingBenefit).map((benefit) => (
          <BenefitRow key={benefit} benefit={benefit} />
        ))}
      </CardBody>
    </Card>
  );
}

function BenefitRow({ benefit, isHighlighted }: { benefit: Benefit; isHighlighted?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={[styles.icon, isHighlighted && styles.highlightedIcon]}>
        <Icon
          name={BENEFIT_ICONS[benefit]}
          size={18}
          color={isHighlighted ? 'onAccent' : 'accent'}
        />
      </View>
      <Text variant={isHighlighted ? 'label' : 'body'} style={styles.text}>
        {t(`premium.benefits.${benefit}`)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.sm, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  icon: {
    ...corners.badge,
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    backgroundColor: colors.surfaceRaised,
  },
  highlightedIcon: { backgroundColor: colors.accent },
  text: { flex: 1 },
}));
