import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { applyOpacity, corners, createThemedStyles, flowColors, spacing } from '@/theme';

const LEVELS = ['free', 'moderate', 'heavy', 'jammed'] as const;

export function FlowLegend() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="img" accessibilityLabel={t('traffic.legend')} style={styles.legend}>
      {LEVELS.map((level) => (
        <View key={level} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: flowColors[level] }]} />
          <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t(`routes.level.${level}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: {
    ...corners.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-start',
    columnGap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    backgroundColor: applyOpacity(colors.surface, 0.9),
    pointerEvents: 'none',
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { ...corners.pill, width: 10, height: 4 },
}));
