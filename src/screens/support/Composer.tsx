import {SUPPORT_MESSAGE_LENGTH, supportTextSchema} from '@havali/domain';
import type {ReactElement} from 'react';
import {type StyleProp, type ViewStyle} from 'react-native';
import {FieldError} from '../../components/forms/FieldError';
import {IconButton} from '../../components/controls/IconButton';
import {Column, Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {TextField} from '../../components/forms/TextField';
import {useSendDraft} from '../../hooks/support/useSendDraft';
import {useLocale} from '../../hooks/useLocale';
import {setDraftText, useSupportStore} from '../../store/supportStore';
import {
  FontScaleLimitContext,
  MAX_PINNED_FONT_SCALE,
  SIZE,
  SPACE,
  TYPOGRAPHY,
  createThemedStyles,
  useFontScale,
} from '../../theme';

const MAX_LENGTH = SUPPORT_MESSAGE_LENGTH.max;
const MAX_LINE_COUNT = 4;
const COUNTER_THRESHOLD_LENGTH = 0.8 * MAX_LENGTH;

function LengthCounter({length}: {length: number}): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const isTooLong = length > MAX_LENGTH;
  return (
    <Row wrap style={styles.counter}>
      {isTooLong && <FieldError message={t('validation.tooLong', {limit: MAX_LENGTH})} />}
      <Text variant="caption" color={isTooLong ? 'danger' : 'textSecondary'}>
        {t('common.fraction', {value: length, total: MAX_LENGTH})}
      </Text>
    </Row>
  );
}

export function Composer({style}: {style: StyleProp<ViewStyle>}): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const sendDraft = useSendDraft();
  const draftText = useSupportStore(state => state.draftText);
  const text = draftText.trim();
  const lineHeight = TYPOGRAPHY.body.lineHeight * Math.min(useFontScale(), MAX_PINNED_FONT_SCALE);

  return (
    <FontScaleLimitContext value={MAX_PINNED_FONT_SCALE}>
      <Column gap="xs" style={[styles.composer, style]}>
        {text.length >= COUNTER_THRESHOLD_LENGTH && <LengthCounter length={text.length} />}
        <Row gap="sm" style={styles.controls}>
          <Column fill>
            <TextField
              multiline
              isLabelHidden
              label={t('support.messageLabel')}
              placeholder={t('support.messageLabel')}
              value={draftText}
              onChangeText={setDraftText}
              hitSlop={SPACE.sm}
              frameStyle={[styles.frame, text.length > MAX_LENGTH && styles.invalidFrame]}
              style={[styles.input, {maxHeight: MAX_LINE_COUNT * lineHeight}]}
            />
          </Column>
          <IconButton
            icon="send"
            variant="filled"
            label={t('support.send')}
            disabled={!supportTextSchema.safeParse(text).success}
            onPress={sendDraft}
          />
        </Row>
      </Column>
    </FontScaleLimitContext>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  composer: {
    paddingHorizontal: SIZE.tabBarMargin,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  counter: {justifyContent: 'space-between', columnGap: SPACE.md, paddingHorizontal: SPACE.sm},
  controls: {alignItems: 'flex-end'},
  frame: {borderRadius: SIZE.control / 2},
  invalidFrame: {borderColor: colors.danger},
  // With the frame's padding and border, one line is as high as the Send button.
  input: {
    minHeight: SIZE.control - 2 * (SPACE.sm + 1),
    paddingHorizontal: SPACE.lg,
  },
}));
