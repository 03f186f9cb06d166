import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
  accessory?: ReactNode;
}

export function SectionHeader({ title, action, accessory }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {accessory}
      {action && (
        <Touchable accessibilityLabel={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="captionStrong" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the height that the action's touch target needs.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: 44,
    marginVertical: -6,
  },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
