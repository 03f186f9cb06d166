import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { showToast } from '@/components/toast';
import { ReportAccidentButton } from '@/features/incidents/report-accident-button';
import type { Position } from '@/lib/geometry';
import { useServices } from '@/services';
import { useLocation } from '@/services/use-location';
import { spacing } from '@/theme';

interface MapControlsProps {
  onFitAll: () => void;
  onLocate: (position: Position) => void;
}

/** The buttons that float above the sheet. */
export function MapControls({ onFitAll, onLocate }: MapControlsProps) {
  const { t } = useTranslation();
  const { location } = useServices();
  const { requestPosition } = useLocation();
  const [isLocating, setIsLocating] = useState(false);

  async function locateUser(): Promise<void> {
    setIsLocating(true);
    const result = await requestPosition();
    setIsLocating(false);
    if (result.status === 'found') {
      onLocate(result.position);
    } else if (result.status === 'denied') {
      showToast(t('common.location.denied'), {
        label: t('common.actions.openSettings'),
        onPress: location.openSettings,
      });
    } else {
      showToast(t('common.location.unavailable'));
    }
  }

  return (
    <View style={styles.controls}>
      <ReportAccidentButton />
      <IconButton
        icon="scan-outline"
        variant="floating"
        accessibilityLabel={t('traffic.fitAll')}
        onPress={onFitAll}
        style={styles.firstTrailing}
      />
      <IconButton
        icon="navigate"
        variant="floating"
        accessibilityLabel={t('common.location.own')}
        isLoading={isLocating}
        onPress={() => void locateUser()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  firstTrailing: { marginLeft: 'auto' },
});
