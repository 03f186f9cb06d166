import { StyleSheet, Switch, View } from 'react-native';

import { applyOpacity, useTheme } from '@/theme';

import { ListRow, type ListRowProps } from './list-row';
import { Touchable } from './touchable';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so the target is larger than the switch. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps) {
  const { colors } = useTheme();
  const trackColor = { true: colors.accent, false: applyOpacity(colors.textSecondary, 0.4) };
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={row.subtitle ? `${row.title}, ${row.subtitle}` : row.title}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...row}
        accessory={
          <View aria-hidden style={styles.indicator}>
            <Switch value={isOn} trackColor={trackColor} thumbColor={colors.onBrand} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
