import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { createThemedStyles } from './theme/ThemeContext';
import { RADIUS, SPACING } from './theme/tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

export function Divider({ inset = SPACING.lg }: { inset?: number }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.divider, { marginLeft: inset }]} />;
}

/** A card of rows with dividers between them. */
export function CardGroup({
  dividerInset,
  children,
}: PropsWithChildren<{ dividerInset?: number }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider inset={dividerInset} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
  dividerInset?: number;
}

/** One row of a virtualized list whose rows together look like a `CardGroup`. */
export function CardSegment({ isFirst, isLast, dividerInset, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {children}
      {!isLast && <Divider inset={dividerInset} />}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text
      role="heading"
      variant="secondary"
      weight="semibold"
      color="textSecondary"
      style={styles.sectionTitle}
    >
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { backgroundColor: colors.surface, borderRadius: RADIUS.card },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
  divider: { height: 1, backgroundColor: colors.border },
  segment: { backgroundColor: colors.surface },
  firstSegment: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSegment: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  sectionTitle: { marginTop: SPACING.sm, marginHorizontal: SPACING.xs },
}));
