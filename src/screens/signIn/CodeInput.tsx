import {SIGN_IN_CODE_LENGTH, localizeDigits} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useIsRtl, useLocale} from '../../hooks/useLocale';
import {RADIUS, SIZE, SPACE, createThemedStyles} from '../../theme';
import {parseCodeInput} from './parseCodeInput';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One box per digit, under a single invisible input that receives typing, paste and SMS autofill. */
export function CodeInput({code, isInvalid, onChange}: CodeInputProps): ReactElement {
  const {t, language} = useLocale();
  const styles = useStyles();
  const isRtl = useIsRtl();
  return (
    <View>
      <Row aria-hidden gap="sm" style={isRtl && styles.reversed}>
        {Array.from({length: SIGN_IN_CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index < code.length && styles.filled,
              index === code.length && styles.active,
              isInvalid && styles.invalid,
            ]}>
            <Text variant="title">{localizeDigits(code.charAt(index), language)}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={code}
        onChangeText={text => onChange(parseCodeInput(code, text))}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        selection={{start: code.length, end: code.length}}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  reversed: {flexDirection: 'row-reverse'},
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZE.control,
    borderRadius: RADIUS.control - SPACE.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  filled: {borderColor: colors.textSecondary, backgroundColor: colors.surface},
  active: {borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surface},
  invalid: {borderColor: colors.danger},
  // iOS sends no touches to a view with an opacity of 0.01 or less, which would disable Paste.
  input: {opacity: 0.02, color: 'transparent'},
}));
