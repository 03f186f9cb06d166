import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useServices } from '@/services';
import { spacing } from '@/theme';

interface TimeFieldProps {
  label: string;
  /** `HH:mm`. */
  time: string;
  onChange: (time: string) => void;
  /** `column` puts the label above the time, so that two fields fit side by side. */
  layout?: 'row' | 'column';
}

export function TimeField({ label, time, onChange, layout = 'row' }: TimeFieldProps) {
  const { TimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel={`${label}, ${time}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.field, styles[layout]]}
      >
        <Text
          variant={layout === 'row' ? 'body' : 'caption'}
          color="textSecondary"
          style={styles.label}
        >
          {label}
        </Text>
        <Text variant="value" isTabular>
          {time}
        </Text>
        {layout === 'row' && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </Touchable>
      {isPickerOpen && (
        <TimePicker
          title={label}
          initialTime={time}
          onConfirm={(selectedTime) => {
            setIsPickerOpen(false);
            onChange(selectedTime);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  column: { flex: 1 },
  label: { flexGrow: 1, flexShrink: 1 },
});
