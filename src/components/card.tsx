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

interface CardRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row's part of a card, for a virtualised list, whose rows have no common parent. */
export function CardRow({ index, rowCount, children }: CardRowProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        index > 0 && styles.squareTop,
        index < rowCount - 1 && styles.squareBottom,
      ]}
    >
      {index > 0 && <Separator />}
      {children}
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
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  body: { gap: spacing.md, padding: spacing.lg },
  separator: { height: 1, backgroundColor: colors.separator },
}));
