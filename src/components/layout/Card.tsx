import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {RADIUS, SPACE, TONES, createThemedStyles, useTheme, type Tone} from '../../theme';
import {GradientFill} from '../art/GradientFill';

/** `tone` adds a diagonal status tint. */
export function Card({tone, style, children, ...props}: ViewProps & {tone?: Tone}): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View {...props} style={[styles.card, style]}>
      {tone && (
        <GradientFill
          isDiagonal
          colors={[colors.surface, colors[TONES[tone].background]]}
          style={styles.tint}
        />
      )}
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** Separates its children with dividers. */
export function DividedList({children}: {children: ReactNode}): ReactElement[] {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}

/** Secondary rows on the screen's background, separated by dividers. */
export function PlainList({children}: {children: ReactNode}): ReactElement {
  return (
    <View style={useStyles().plainList}>
      <DividedList>{children}</DividedList>
    </View>
  );
}

/** A card that separates its children with dividers. */
export function ListCard({children, style, ...props}: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <Card {...props} style={[styles.list, style]}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const useStyles = createThemedStyles(({colors, cardShadow}) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  tint: {borderRadius: RADIUS.card - 1, opacity: 0.6},
  list: {gap: 0, paddingVertical: 2},
  plainList: {paddingHorizontal: SPACE.xs},
  divider: {height: 1, backgroundColor: colors.border},
}));
