import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card, CardBody } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { spacing } from '@/theme';

import { computeTileHeight } from '../tiles/camera-tile';
import { useCarouselTileWidth } from '../tiles/use-tile-width';

/** As high as a row of tiles, so that the first favourite does not move the grid beneath it. */
export function FavouritesHint({ onBrowse }: { onBrowse?: () => void }) {
  const { t } = useTranslation();
  const minHeight = computeTileHeight(useCarouselTileWidth());
  return (
    <Card>
      <CardBody style={[styles.hint, { minHeight }]}>
        <Icon name="heart-outline" size={28} />
        <Text variant="label" isCentred>
          {t('cameras.favourites.emptyTitle')}
        </Text>
        <Text variant="caption" color="textSecondary" isCentred style={styles.message}>
          {t('cameras.favourites.emptyMessage')}
        </Text>
        {onBrowse && (
          <Button
            variant="secondary"
            shape="pill"
            label={t('cameras.favourites.browse')}
            onPress={onBrowse}
            style={styles.button}
          />
        )}
      </CardBody>
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  message: { maxWidth: 280 },
  button: { marginTop: spacing.sm },
});
