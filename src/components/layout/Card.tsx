import { Children, Fragment, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { createStyles, radius, shadows, spacing } from '@/theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

export function RowDivider() {
  return <Divider bold style={useStyles().divider} />;
}

/** A card of rows with dividers between them. */
export function RowCard({ children, style }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={typeof child === 'object' && 'key' in child ? child.key : index}>
          {index > 0 && <RowDivider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row's part of a card that a virtualised list draws across its rows. */
export function CardSegment({ isFirst, isLast, children }: { isFirst: boolean; isLast: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast ? styles.lastSegment : styles.joinedSegment]}>
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg },
  divider: { marginHorizontal: spacing.lg },
  segment: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  // FlashList ignores a row's height error of up to a pixel, which would let the page show between two rows.
  joinedSegment: { boxShadow: `0 1px 0 ${colors.card}` },
  firstSegment: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastSegment: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
