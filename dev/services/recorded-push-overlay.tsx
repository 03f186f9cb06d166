import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { SECOND_MS } from '@/lib/time';
import { useAlertPreferencesStore } from '@/stores/alert-preferences';
import { corners, createThemedStyles, floatingShadow, spacing } from '@/theme';
import appIcon from '@assets/images/icon.png';

import { emitPushTap, fetchUndeliveredPushes } from './stand-in-push';
import type { RecordedPush } from '../stand-in/push-gateway';

const POLLING_INTERVAL_MS = SECOND_MS;
const DISPLAY_DURATION_MS = 15 * SECOND_MS;

/** Takes the place of the system's notification banner, for one recorded push at a time. */
export function RecordedPushOverlay() {
  const styles = useStyles();
  const token = useAlertPreferencesStore((state) => state.pushToken);
  const [[push], setQueue] = useState<RecordedPush[]>([]);
  const dismissPush = () => setQueue((queue) => queue.slice(1));

  useEffect(() => {
    if (token === null) return;
    const timer = setInterval(() => {
      fetchUndeliveredPushes(token).then(
        (pushes) => setQueue((queue) => [...queue, ...pushes]),
        // The stand-in is stopped or restarting; the next poll retries.
        () => undefined,
      );
    }, POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [token]);

  useEffect(() => {
    if (!push) return;
    const timer = setTimeout(dismissPush, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push]);

  if (!push) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Touchable
        accessibilityLabel={`${push.title}, ${push.message}`}
        onPress={() => {
          dismissPush();
          emitPushTap(push);
        }}
        style={styles.content}
      >
        <Image source={appIcon} style={styles.icon} />
        <View style={styles.text}>
          <Text variant="label">{push.title}</Text>
          <Text variant="caption">{push.message}</Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        color="textSecondary"
        accessibilityLabel="Dismiss push"
        onPress={dismissPush}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    ...corners.sheet,
    ...floatingShadow,
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + spacing.sm,
    right: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surfaceRaised,
  },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.md, paddingRight: 0 },
  icon: { ...corners.badge, width: 38, height: 38 },
  text: { flex: 1 },
}));
