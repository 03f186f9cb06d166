import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { TimePickerDialog } from '@/components/time-picker-dialog';
import { formatClockTime } from '@/lib/time';
import { useTheme } from '@/theme';

import type { TimePickerProps } from '../time-picker';

const TIME_ZONE_NAME = 'Europe/Istanbul';

/** The date is arbitrary: only the time of day is read back. */
function parseClockTime(time: string): Date {
  return new Date(`2024-01-01T${time}:00+03:00`);
}

function AndroidTimePicker({ initialTime, onConfirm, onDismiss }: TimePickerProps) {
  const { t } = useTranslation();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      timeZoneName: TIME_ZONE_NAME,
      value: parseClockTime(initialTime),
      positiveButton: { label: t('alerts.confirmTime') },
      negativeButton: { label: t('common.actions.cancel') },
      onValueChange: (_event, date) => onConfirm(formatClockTime(date.getTime())),
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}

function IosTimePicker({ title, initialTime, onConfirm, onDismiss }: TimePickerProps) {
  const theme = useTheme();
  const [time, setTime] = useState(initialTime);
  return (
    <TimePickerDialog title={title} onConfirm={() => onConfirm(time)} onDismiss={onDismiss}>
      <DateTimePicker
        mode="time"
        display="spinner"
        // iOS has no 24-hour option: the locale selects the format.
        locale="tr-TR"
        themeVariant={theme.name}
        timeZoneName={TIME_ZONE_NAME}
        value={parseClockTime(time)}
        onValueChange={(_event, date) => setTime(formatClockTime(date.getTime()))}
        style={styles.spinner}
      />
    </TimePickerDialog>
  );
}

export function PhoneTimePicker(props: TimePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidTimePicker {...props} />
  ) : (
    <IosTimePicker {...props} />
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
