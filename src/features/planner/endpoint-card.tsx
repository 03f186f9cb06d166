import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { floatingShadow, spacing } from '@/theme';

import { type Endpoint, type EndpointField, swapEndpoints, useJourneyStore } from './journey-store';

const FIELD_ICONS = {
  origin: { name: 'navigate', color: 'accent' },
  destination: { name: 'flag', color: 'danger' },
} as const;

export function openPlacePicker(field: EndpointField): void {
  router.navigate({ pathname: '/place-picker', params: { field } });
}

function formatEndpoint(endpoint: Endpoint, t: TFunction): string {
  switch (endpoint.kind) {
    case 'current-location':
      return t('common.location.own');
    case 'pin':
      return t('planner.pin');
    case 'place':
      return endpoint.name;
  }
}

export function EndpointCard() {
  const { t } = useTranslation();
  return (
    <Card style={floatingShadow}>
      <EndpointButton field="origin" />
      <View style={styles.row}>
        <EndpointButton field="destination" />
        <IconButton
          icon="swap-vertical"
          accessibilityLabel={t('planner.swap')}
          onPress={swapEndpoints}
        />
      </View>
    </Card>
  );
}

function EndpointButton({ field }: { field: EndpointField }) {
  const { t } = useTranslation();
  const endpoint = useJourneyStore((state) => state[field]);
  const text = endpoint ? formatEndpoint(endpoint, t) : t(`planner.${field}.placeholder`);
  return (
    <Touchable
      accessibilityLabel={`${t(`planner.${field}.label`)}: ${text}`}
      onPress={() => openPlacePicker(field)}
      style={styles.button}
    >
      <Icon {...FIELD_ICONS[field]} size={18} />
      <Text
        variant="label"
        color={endpoint ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
  },
  text: { flexShrink: 1 },
});
