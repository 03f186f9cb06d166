import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/theme';

export function ActionRow({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={[styles.row, styles.action]}>
      <Text variant="label" color="accent" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

export function HintRow({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textSecondary" style={styles.row}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { flexDirection: 'row', alignItems: 'center', minHeight: 54 },
  label: { flex: 1 },
});
