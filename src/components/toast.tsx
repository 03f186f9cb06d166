import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { corners, createThemedStyles, floatingShadow, spacing } from '@/theme';

import { Button } from './button';
import { Text } from './text';

const TOAST_DURATION_MS = 5000;
/** Clears the tab bar. */
const BOTTOM_OFFSET = 72;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** On iOS a toast is hidden behind a modal screen, so a modal shows a `Banner` instead. */
export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  if (!toast) return null;
  return (
    <View style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Text variant="caption" style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && <Button variant="plain" label={toast.action.label} onPress={runAction} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    ...corners.card,
    ...floatingShadow,
    position: 'absolute',
    right: spacing.lg,
    left: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flex: 1, padding: spacing.lg },
}));
