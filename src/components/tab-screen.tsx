import { useScrollToTop } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { ScreenScrollView, type ScreenScrollViewProps } from './screen-scroll-view';
import { Text } from './text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  headerAccessory?: ReactNode;
}

type TabScreenProps = TabHeaderProps & Omit<ScreenScrollViewProps, 'ref'>;

/** A tab's root screen, with a large title. */
export function TabScreen({
  title,
  subtitle,
  headerAccessory,
  children,
  ...props
}: TabScreenProps) {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScreenScrollView ref={scrollRef} style={{ marginTop: insets.top }} {...props}>
      <TabHeader title={title} subtitle={subtitle} headerAccessory={headerAccessory} />
      {children}
    </ScreenScrollView>
  );
}

export function TabHeader({ title, subtitle, headerAccessory }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {headerAccessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  titles: { flexGrow: 1, flexBasis: 130 },
});
