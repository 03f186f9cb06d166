import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenScrollView, type ScreenScrollViewProps } from './screen-scroll-view';

interface StackScreenProps extends ScreenScrollViewProps {
  title: string;
  headerAction?: ReactNode;
}

/** A pushed or modal screen under the native header. */
export function StackScreen({ title, headerAction, ...props }: StackScreenProps) {
  return (
    <>
      <Stack.Screen
        options={{ title, headerRight: headerAction ? () => headerAction : undefined }}
      />
      <ScreenScrollView {...props} />
    </>
  );
}
