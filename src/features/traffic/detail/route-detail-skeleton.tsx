import { StyleSheet } from 'react-native';

import { Card, CardBody } from '@/components/card';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { corners, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { ROUTE_MAP_HEIGHT } from './route-map';

/** The shape of the direction control and of the summary, follow and history cards. */
export function RouteDetailSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={MIN_TOUCH_SIZE} style={corners.button} />
      <Card>
        <SkeletonBlock height={ROUTE_MAP_HEIGHT} style={styles.map} />
        <CardBody>
          <SkeletonBlock width={88} height={48} />
          <SkeletonBlock width="55%" height={16} />
          <SkeletonBlock height={28} />
        </CardBody>
      </Card>
      <Card>
        <CardBody style={styles.lines}>
          <SkeletonBlock width="45%" height={13} />
          <SkeletonBlock width="60%" height={11} />
        </CardBody>
      </Card>
      <Card>
        <CardBody>
          <SkeletonBlock width="30%" height={14} />
        </CardBody>
        <CardBody>
          <SkeletonBlock height={136} />
        </CardBody>
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  map: { borderRadius: 0 },
  lines: { gap: spacing.xs },
});
