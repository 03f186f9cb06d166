import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { corners, createThemedStyles, spacing } from '@/theme';

export function QuestionBubble({ text }: { text: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Icon name="mic" size={18} color="onBrand" />
      <Text variant="label" color="onBrand" numberOfLines={2} style={styles.text}>
        {t('voice.quotation', { text })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    ...corners.sheet,
    borderBottomRightRadius: corners.badge.borderRadius,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.brand,
  },
  text: { flexShrink: 1 },
}));
