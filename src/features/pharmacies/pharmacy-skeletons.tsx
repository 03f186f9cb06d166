import { StyleSheet, View } from 'react-native';

import { Card, CardBody } from '@/components/card';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { corners, spacing } from '@/theme';

const CARD_COUNT = 4;

export function PharmacyListSkeleton() {
  return (
    <Skeleton style={styles.list}>
      <SkeletonBlock width="60%" height={24} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <DetailsPlaceholder />
        </Card>
      ))}
    </Skeleton>
  );
}

export function NearestPharmacySkeleton() {
  return (
    <Skeleton>
      <DetailsPlaceholder isCompact />
    </Skeleton>
  );
}

function DetailsPlaceholder({ isCompact }: { isCompact?: boolean }) {
  return (
    <CardBody style={styles.details}>
      <SkeletonBlock width="45%" height={18} />
      <SkeletonBlock width="25%" height={12} />
      {!isCompact && <SkeletonBlock width="75%" height={18} />}
      {!isCompact && <SkeletonBlock width="40%" height={13} />}
      <View style={styles.buttons}>
        <SkeletonBlock height={46} style={styles.button} />
        <SkeletonBlock height={46} style={styles.button} />
      </View>
    </CardBody>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  details: { gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { ...corners.button, flex: 1 },
});
