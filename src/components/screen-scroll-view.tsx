import { useQueryClient } from '@tanstack/react-query';
import { type Ref, useState } from 'react';
import { RefreshControl, ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { isListQuery } from '@/api/list-query';
import { spacing, useTheme } from '@/theme';

/** The number of pulls to refresh that have finished since launch. */
export const usePullRefreshCount = create<number>(() => 0);

export interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Adds pull to refresh, which refetches every list of the visible screen. */
  isRefreshable?: boolean;
  /** Moves the refresh indicator down, for content that starts beneath the status bar. */
  refreshIndicatorOffset?: number;
}

/** A screen's column of cards. It clears the home indicator and the keyboard. */
export function ScreenScrollView({
  isRefreshable,
  refreshIndicatorOffset,
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps) {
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

  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
        contentContainerStyle,
      ]}
      refreshControl={
        isRefreshable ? (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => void refreshQueries()}
            progressViewOffset={refreshIndicatorOffset}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surfaceRaised}
          />
        ) : undefined
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
