import { View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { WEEKDAYS } from '@/stores/alert-preferences';
import { corners, createThemedStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { formatWeekday } from './weekday-text';

/** When the week does not fit one row, the weekend wraps as a whole. */
const DAY_GROUPS = [WEEKDAYS.slice(0, 5), WEEKDAYS.slice(5)];

interface WeekdayPickerProps {
  days: number[];
  /** Receives the days in ascending order. */
  onChange: (days: number[]) => void;
}

export function WeekdayPicker({ days, onChange }: WeekdayPickerProps) {
  const styles = useStyles();

  function toggleDay(day: number): void {
    onChange(days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort());
  }

  return (
    <View style={styles.week}>
      {DAY_GROUPS.map((group) => (
        <View key={group.join()} style={[styles.group, { flexGrow: group.length }]}>
          {group.map((day) => (
            <DayCheckbox
              key={day}
              day={day}
              isSelected={days.includes(day)}
              onPress={() => toggleDay(day)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

interface DayCheckboxProps {
  day: number;
  isSelected: boolean;
  onPress: () => void;
}

function DayCheckbox({ day, isSelected, onPress }: DayCheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={formatWeekday(day, 'long')}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.day, isSelected && styles.selected]}>
        <Text
          variant="captionStrong"
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.5}
        >
          {formatWeekday(day, 'short')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The gaps are inside the touch targets, so that seven of them fit a 375 pt screen.
  week: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  group: { flexDirection: 'row' },
  target: { flexGrow: 1, padding: spacing.xxs },
  day: {
    ...corners.button,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE - 2 * spacing.xxs,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.xs,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.accent },
}));
