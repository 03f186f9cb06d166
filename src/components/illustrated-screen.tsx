import { useIsFocused, useScrollToTop } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '@/theme';

import { ScreenScrollView, type ScreenScrollViewProps } from './screen-scroll-view';

interface IllustratedScreenProps extends Omit<ScreenScrollViewProps, 'ref'> {
  /** The height of a transparent header, which the backdrop then covers too. */
  headerHeight?: number;
}

/** A screen whose first child is a picture beneath the status bar, which gains a backdrop on scroll. */
export function IllustratedScreen({ headerHeight, ...props }: IllustratedScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <View style={styles.screen}>
      <ScreenScrollView
        ref={scrollRef}
        contentContainerStyle={styles.content}
        refreshIndicatorOffset={insets.top}
        scrollEventThrottle={32}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.lg)}
        {...props}
      />
      {isScrolled && <View style={[styles.backdrop, { height: headerHeight ?? insets.top }]} />}
      {isFocused && !isScrolled && <StatusBar style="light" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  content: { paddingTop: 0 },
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    backgroundColor: colors.background,
  },
}));
