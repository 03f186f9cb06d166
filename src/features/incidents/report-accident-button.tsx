import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { showToast } from '@/components/toast';
import type { Position } from '@/lib/geometry';
import { useServices } from '@/services';
import { useLocation } from '@/services/use-location';
import { spacing } from '@/theme';

import { ReportDialog } from './report-dialog';
import { MAX_REPORT_POSITION_ERROR_M } from './send-accident-report';

/** Finds the user's position, then opens the confirmation. */
export function ReportAccidentButton() {
  const { t } = useTranslation();
  const { location } = useServices();
  const { permission, requestPosition } = useLocation();
  const [isLocating, setIsLocating] = useState(false);
  const [draft, setDraft] = useState<{ reportId: string; position: Position }>();
  const isDenied = permission === 'denied';

  async function startReport(): Promise<void> {
    setIsLocating(true);
    const result = await requestPosition(MAX_REPORT_POSITION_ERROR_M);
    setIsLocating(false);
    if (result.status === 'found') setDraft({ reportId: randomUUID(), position: result.position });
    if (result.status === 'unavailable') showToast(t('incidents.report.noPreciseLocation'));
  }

  return (
    <View style={styles.container}>
      {isDenied && (
        <Chip
          icon="settings"
          label={t('incidents.report.locationDenied')}
          isFloating
          onPress={location.openSettings}
        />
      )}
      <Button
        icon="megaphone"
        variant="brand"
        shape="floating"
        label={t('incidents.report.action')}
        isDisabled={isDenied}
        isLoading={isLocating}
        onPress={() => void startReport()}
      />
      {draft && <ReportDialog {...draft} onClose={() => setDraft(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexShrink: 1,
    alignItems: 'flex-start',
    gap: spacing.xxs,
    pointerEvents: 'box-none',
  },
});
