import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { spacing } from '@/theme';

export function SheetHeading({ title, message }: { title: string; message: string }) {
  return (
    <View aria-live="polite" style={styles.heading}>
      <Text role="heading" variant="value">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
