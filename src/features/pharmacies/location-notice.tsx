import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useServices } from '@/services';
import { useLocation } from '@/services/use-location';
import { applyOpacity, corners, createThemedStyles, spacing } from '@/theme';

import type { OwnPosition } from './use-own-position';

/** Explains why there are no distances. Renders nothing when the position is known. */
export function LocationNotice({ ownPosition }: { ownPosition: OwnPosition }) {
  const { t } = useTranslation();
  const { location } = useServices();
  switch (ownPosition.status) {
    case 'unknown':
    case 'found':
      return null;
    case 'undetermined':
      return <PermissionPrompt />;
    case 'locating':
      return <Banner icon="locate" title={t('pharmacies.location.locating')} />;
    case 'denied':
    case 'unavailable':
      return (
        <Banner
          icon="location"
          title={t(`pharmacies.location.${ownPosition.status}.title`)}
          message={t(`pharmacies.location.${ownPosition.status}.message`)}
          onPress={ownPosition.status === 'denied' ? location.openSettings : ownPosition.retryFix}
        />
      );
  }
}

function PermissionPrompt() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { requestPermission } = useLocation();
  return (
    <View style={styles.prompt}>
      <Text>{t('pharmacies.location.benefit')}</Text>
      <Button
        icon="navigate"
        label={t('pharmacies.location.request')}
        onPress={() => void requestPermission()}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  prompt: {
    ...corners.card,
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: applyOpacity(colors.accent),
  },
}));
