import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { isListQuery } from '@/api/list-query';
import { spacing, useTheme } from '@/theme';

/** The number of pulls to refresh that have finished since launch. */
export const usePullRefreshCount = create<number>(() => 0);

export interface ScreenScrollOptions {
  /** Adds pull to refresh, which refetches every list of the visible screen. */
  isRefreshable?: boolean;
  /** Moves the refresh indicator down, for content that starts beneath the status bar. */
  refreshIndicatorOffset?: number;
  contentContainerStyle?: ScrollViewProps['contentContainerStyle'];
}

/** The props of a screen's scrolling column of cards, which clears the home indicator. */
export function useScreenScrollProps({
  isRefreshable,
  refreshIndicatorOffset,
  contentContainerStyle,
}: ScreenScrollOptions) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: 'active', predicate: isListQuery });
    setIsRefreshing(false);
    usePullRefreshCount.setState((count) => count + 1);
  }

  return {
    automaticallyAdjustKeyboardInsets: true,
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.content,
      { paddingBottom: insets.bottom + spacing.lg },
      contentContainerStyle,
    ],
    refreshControl: isRefreshable ? (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => void refreshQueries()}
        progressViewOffset={refreshIndicatorOffset}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surfaceRaised}
      />
    ) : undefined,
  } satisfies ScrollViewProps;
}

/** The same for a virtualised, refreshable list, whose header is also a column of cards. */
export function useScreenListProps(
  contentContainerStyle?: ScrollViewProps['contentContainerStyle'],
) {
  return {
    ...useScreenScrollProps({ isRefreshable: true, contentContainerStyle }),
    ListHeaderComponentStyle: styles.listHeader,
    // Two screens of rows on each side of the visible one.
    windowSize: 5,
    // Android would detach a focused search field that scrolls out of view.
    removeClippedSubviews: false,
  };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  listHeader: { gap: spacing.md },
});
