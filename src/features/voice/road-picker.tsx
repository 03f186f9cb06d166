import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { SectionHeader } from '@/components/section-header';
import { listRoads } from '@/features/routes/list-roads';
import type { Route } from '@/features/routes/route-rules';
import { spacing, useFontScale } from '@/theme';

const BUTTON_BASE_WIDTH = 140;

interface RoadPickerProps {
  routes: Route[];
  onSelect: (name: string) => void;
}

export function RoadPicker({ routes, onSelect }: RoadPickerProps) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  if (routes.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('voice.roadPicker')} />
      <View style={styles.grid}>
        {listRoads(routes).map(({ id, name }) => (
          <Button
            key={id}
            variant="secondary"
            label={name}
            onPress={() => onSelect(name)}
            style={[styles.button, { flexBasis: BUTTON_BASE_WIDTH * fontScale }]}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minHeight: 52, paddingHorizontal: spacing.sm },
});
