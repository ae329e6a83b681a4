import type {ReactElement} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {RADIUS, SPACE, createThemedStyles, useTheme, type Hue} from '../../theme';
import {GradientFill} from '../art/GradientFill';
import {Skyline} from '../art/Skyline';
import {Button} from '../controls/Button';
import type {IconName} from '../art/Icon';
import {IconTile} from '../art/IconTile';
import {Text} from '../text/Text';
import type {LabelledAction} from '../controls/TextLink';

interface EmptyStateProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  message?: string;
  /** `inFooter` where the screen's footer already holds the action. */
  action: LabelledAction | 'inFooter';
}

// Above this, or with the keyboard open, the illustration would push the action out of the viewport.
const MAX_ILLUSTRATION_FONT_SCALE = 1.5;

export function EmptyState({
  icon,
  hue = 'blue',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const hasIllustration = fontScale <= MAX_ILLUSTRATION_FONT_SCALE && !isKeyboardVisible;
  return (
    <View style={styles.container}>
      {hasIllustration && (
        <View aria-hidden style={styles.illustration}>
          <GradientFill colors={[colors.skyTop, colors.skyMiddle]} />
          <Skyline style={styles.skyline} />
          <View style={styles.iconFrame}>
            <IconTile icon={icon} hue={hue} size={68} />
          </View>
        </View>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {action !== 'inFooter' && <Button {...action} variant="secondary" style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, floatingShadow}) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xxl,
  },
  illustration: {
    width: 184,
    height: 184,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.md,
    overflow: 'hidden',
    borderRadius: RADIUS.full,
  },
  skyline: {position: 'absolute', bottom: 0, width: 340},
  iconFrame: {
    padding: SPACE.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  action: {marginTop: SPACE.md, paddingHorizontal: SPACE.lg, maxWidth: '100%'},
}));
