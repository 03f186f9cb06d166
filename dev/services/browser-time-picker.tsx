import { useState } from 'react';

import { TimePickerDialog } from '@/components/time-picker-dialog';
import type { TimePickerProps } from '@/services/time-picker';
import { corners, spacing, typography, useTheme } from '@/theme';

export function BrowserTimePicker({ title, initialTime, onConfirm, onDismiss }: TimePickerProps) {
  const { name, colors } = useTheme();
  // An incomplete time is the empty string.
  const [time, setTime] = useState(initialTime);
  return (
    <TimePickerDialog
      title={title}
      onConfirm={() => onConfirm(time || initialTime)}
      onDismiss={onDismiss}
    >
      <input
        type="time"
        aria-label={title}
        value={time}
        onChange={(event) => setTime(event.target.value)}
        style={{
          alignSelf: 'center',
          marginBottom: spacing.md,
          padding: spacing.md,
          border: 0,
          borderRadius: corners.button.borderRadius,
          background: colors.surfaceRaised,
          color: colors.text,
          colorScheme: name,
          fontFamily: typography.title.fontFamily,
          fontSize: typography.title.fontSize,
        }}
      />
    </TimePickerDialog>
  );
}
