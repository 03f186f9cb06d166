import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  applyOpacity,
  type ColorName,
  corners,
  createThemedStyles,
  spacing,
  useTheme,
} from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface DialogProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  /** Called for Android's back button. */
  onDismiss: () => void;
  /** The buttons, and any content above them. */
  children: ReactNode;
}

/** Visible while it is mounted. */
export function Dialog({
  icon,
  iconColor = 'accent',
  title,
  message,
  onDismiss,
  children,
}: DialogProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <ScrollView
        bounces={false}
        style={styles.backdrop}
        contentContainerStyle={styles.scrollContent}
      >
        <View aria-modal style={styles.dialog}>
          <View style={[styles.icon, { backgroundColor: applyOpacity(colors[iconColor]) }]}>
            <Icon name={icon} size={28} color={iconColor} />
          </View>
          <Text role="heading" variant="section" isCentred>
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textSecondary" isCentred>
              {message}
            </Text>
          )}
          <View style={styles.actions}>{children}</View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 64,
  },
  dialog: {
    ...corners.sheet,
    gap: spacing.sm,
    width: '100%',
    maxWidth: 360,
    paddingHorizontal: 20,
    paddingVertical: spacing.xl,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  icon: { ...corners.pill, alignSelf: 'center', marginBottom: spacing.xs, padding: 14 },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
