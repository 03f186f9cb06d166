import { View } from 'react-native';

import { corners, createThemedStyles, spacing } from '@/theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'onAccent' : 'text'}
                isCentred
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { ...corners.button, flexDirection: 'row', backgroundColor: colors.surfaceRaised },
  target: { flex: 1, padding: 3 },
  segment: {
    ...corners.button,
    borderRadius: 9,
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
  },
  selected: { backgroundColor: colors.accent },
}));
