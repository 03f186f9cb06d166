import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { showToast } from '@/components/toast';
import { openDirections } from '@/lib/directions';
import { spacing, useFontScale } from '@/theme';

import { getPharmacyDestination, type Pharmacy } from './pharmacy-rules';

/** Scaled with the font, so that the buttons stack before a label has to wrap. */
const BUTTON_BASIS = 112;

interface PharmacyActionsProps {
  pharmacy: Pharmacy;
  isNearest: boolean;
}

export function PharmacyActions({ pharmacy, isNearest }: PharmacyActionsProps) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const { name, phone } = pharmacy;
  const buttonStyle = [styles.button, { flexBasis: BUTTON_BASIS * fontScale }];

  function callPharmacy(): void {
    openURL(`tel:${phone}`).catch(() => showToast(t('pharmacies.call.failed', { phone })));
  }

  function showDirections(): void {
    openDirections(getPharmacyDestination(pharmacy)).catch(() =>
      showToast(t('pharmacies.directions.failed')),
    );
  }

  return (
    <View style={styles.actions}>
      <Button
        icon="call"
        label={t('pharmacies.call.label')}
        accessibilityLabel={`${t('pharmacies.call.label')}: ${name}`}
        variant={isNearest && phone !== null ? 'primary' : 'secondary'}
        isDisabled={phone === null}
        onPress={callPharmacy}
        style={buttonStyle}
      />
      <Button
        icon="map"
        label={t('pharmacies.directions.label')}
        accessibilityLabel={`${t('pharmacies.directions.label')}: ${name}`}
        variant={isNearest && phone === null ? 'primary' : 'secondary'}
        onPress={showDirections}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
