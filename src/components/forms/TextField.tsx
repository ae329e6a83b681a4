import {findTextDirection} from '@havali/domain';
import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {
  Platform,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {useIsRtl, useLocale} from '../../hooks/useLocale';
import {
  FONTS,
  RADIUS,
  SIZE,
  SPACE,
  TYPOGRAPHY,
  createThemedStyles,
  useMaxFontScale,
  useTheme,
} from '../../theme';
import {FieldError} from './FieldError';
import {Icon, type IconName} from '../art/Icon';
import {Column, Row} from '../layout/Layout';
import {Text} from '../text/Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  errorMessage?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  lengthLimit?: number;
  icon?: IconName;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/**
 * On Android, a right-aligned single-line input always reports that it can scroll horizontally, so
 * it consumes the form's scroll gesture. A multiline input does not, and these props make it act as one line.
 */
function createWrappingProps({submitBehavior, onChangeText}: TextInputProps): TextInputProps {
  return {
    multiline: true,
    submitBehavior: submitBehavior ?? 'blurAndSubmit',
    onChangeText: text => onChangeText?.(text.replace(/[\r\n]+/g, ' ')),
  };
}

export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  lengthLimit,
  icon,
  trailing,
  frameStyle,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const {t} = useLocale();
  const {colors, scheme} = useTheme();
  const styles = useStyles();
  // Digits read left to right in both languages.
  const isNumeric = props.inputMode === 'tel' || props.inputMode === 'numeric';
  const layoutDirection = useIsRtl() ? 'rtl' : 'ltr';
  // A paragraph follows its own script, as in `UserText`.
  const textDirection = props.multiline ? findTextDirection(props.value ?? '') : null;
  const isRightToLeft = (textDirection ?? layoutDirection) === 'rtl' && !isNumeric;
  const needsWrapping = Platform.OS === 'android' && isRightToLeft && !props.multiline;
  const [isFocused, setIsFocused] = useState(false);
  const length = props.value?.trim().length ?? 0;
  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Row gap="sm" style={styles.labelRow}>
          <Text variant="label" weight="bold">
            {label}
          </Text>
          {lengthLimit !== undefined && length > 0 && (
            <Text
              variant="caption"
              color={length > lengthLimit ? 'danger' : 'textSecondary'}
              style={styles.counter}>
              {t('common.fraction', {value: length, total: lengthLimit})}
            </Text>
          )}
        </Row>
      )}
      <Row
        style={[
          styles.frame,
          icon && styles.frameWithIcon,
          props.multiline && styles.multilineFrame,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
          frameStyle,
        ]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={useMaxFontScale('body')}
          {...props}
          {...(needsWrapping && createWrappingProps(props))}
          onFocus={event => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[
            styles.input,
            isRightToLeft ? styles.rightToLeft : styles.leftToRight,
            props.multiline && styles.multiline,
            style,
          ]}
        />
        {trailing}
      </Row>
      <FieldError message={errorMessage} />
    </Column>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  labelRow: {justifyContent: 'space-between'},
  counter: {flexShrink: 0},
  frame: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  frameWithIcon: {paddingStart: SPACE.md},
  // The input's own padding scrolls with its text, which would then touch the border.
  multilineFrame: {paddingVertical: SPACE.sm},
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.danger},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.control - 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  leftToRight: {direction: 'ltr', textAlign: 'left'},
  rightToLeft: {textAlign: 'right'},
  multiline: {
    minHeight: 96,
    maxHeight: 200,
    paddingVertical: SPACE.xs,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    verticalAlign: 'top',
  },
}));
