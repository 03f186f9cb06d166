import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { spacing } from '@/theme';

/** Whether each layer is shown. */
export interface MapLayers {
  incidents: boolean;
  cameras: boolean;
}

interface LayerChipsProps {
  layers: MapLayers;
  incidentCount: number;
  onChange: (layers: MapLayers) => void;
}

/** The layer switches, followed by the link to the route planner. */
export function LayerChips({ layers, incidentCount, onChange }: LayerChipsProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="checkbox"
        icon="warning"
        label={[t('traffic.incidentLayer'), incidentCount].filter(Boolean).join(' ')}
        isFloating
        isSelected={layers.incidents}
        onPress={() => onChange({ ...layers, incidents: !layers.incidents })}
      />
      <Chip
        role="checkbox"
        icon="videocam"
        label={t('cameras.title')}
        isFloating
        isSelected={layers.cameras}
        onPress={() => onChange({ ...layers, cameras: !layers.cameras })}
      />
      <Chip
        icon="git-branch"
        label={t('planner.title')}
        isFloating
        onPress={() => router.navigate('/planner')}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: 6,
  },
});
