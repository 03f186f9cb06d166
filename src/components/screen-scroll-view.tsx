import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { type ScreenScrollOptions, useScreenScrollProps } from './use-screen-scroll-props';

export interface ScreenScrollViewProps extends ScrollViewProps, ScreenScrollOptions {
  ref?: Ref<ScrollView>;
}

export function ScreenScrollView({
  isRefreshable,
  refreshIndicatorOffset,
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps) {
  const scrollProps = useScreenScrollProps({
    isRefreshable,
    refreshIndicatorOffset,
    contentContainerStyle,
  });
  return <ScrollView {...scrollProps} {...props} />;
}
