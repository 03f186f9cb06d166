import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatTile } from '@/components/stat-tile';
import { openPaywall } from '@/features/premium/open-paywall';
import { MISSING_VALUE } from '@/lib/text';
import { useIsPremium } from '@/stores/entitlement';
import { spacing, useFontScale } from '@/theme';

import type { Plateau } from '../plateau-rules';
import { formatWind } from '../plateau-text';

/** Scaled with the font, so that the tiles wrap before their values have to shrink. */
const TILE_BASIS = 84;

export function PlateauStatTiles({ plateau }: { plateau: Plateau }) {
  const { t } = useTranslation();
  const cellStyle = [styles.cell, { flexBasis: TILE_BASIS * useFontScale() }];
  return (
    <View style={styles.row}>
      <View style={cellStyle}>
        <StatTile
          icon="triangle"
          label={t('plateaus.stats.altitude')}
          value={t('common.units.metres', { value: plateau.altitudeM })}
        />
      </View>
      <View style={cellStyle}>
        <StatTile
          icon="flag"
          label={t('plateaus.stats.wind')}
          value={formatWind(plateau.windKmh, t) ?? MISSING_VALUE}
        />
      </View>
      <View style={cellStyle}>
        <SnowDepthTile snowCm={plateau.snowCm} />
      </View>
    </View>
  );
}

function SnowDepthTile({ snowCm }: { snowCm: number | null }) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const label = t('plateaus.stats.snowDepth');
  if (!isPremium) {
    return (
      <StatTile
        icon="lock-closed"
        label={label}
        value={t('premium.badge')}
        onPress={() => openPaywall('plateaus')}
      />
    );
  }
  const value =
    snowCm === null
      ? MISSING_VALUE
      : t('plateaus.units.centimetres', { value: Math.round(snowCm) });
  return <StatTile icon="snow" label={label} value={value} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexDirection: 'row', flexGrow: 1 },
});
