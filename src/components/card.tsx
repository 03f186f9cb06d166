import { Children, Fragment, isValidElement, memo, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { corners, createThemedStyles, spacing } from '@/theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Draws a separator between its direct children, which are rows or `CardBody` sections. */
export function Card({ children, style }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <SeparatedRows>{children}</SeparatedRows>
    </View>
  );
}

export function CardBody({ children, style }: CardProps) {
  return <View style={[useStyles().body, style]}>{children}</View>;
}

export function SeparatedRows({ children }: { children: ReactNode }) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Separator />}
      {child}
    </Fragment>
  ));
}

export const Separator = memo(function Separator() {
  return <View style={useStyles().separator} />;
});

const useStyles = createThemedStyles((colors) => ({
  card: { ...corners.card, backgroundColor: colors.surface, overflow: 'hidden' },
  body: { gap: spacing.md, padding: spacing.lg },
  separator: { height: 1, backgroundColor: colors.separator },
}));
