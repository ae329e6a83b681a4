import {SUPPORT_MESSAGE_LENGTH, supportTextSchema} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {FieldError} from '../../components/forms/FieldError';
import {IconButton} from '../../components/controls/IconButton';
import {Column, Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {TextField} from '../../components/forms/TextField';
import {useSendDraft} from '../../hooks/support/useSendDraft';
import {useLocale} from '../../hooks/useLocale';
import {setDraftText, useSupportStore} from '../../store/supportStore';
import {SIZE, SPACE} from '../../theme';

const MAX_LENGTH = SUPPORT_MESSAGE_LENGTH.max;
const COUNTER_THRESHOLD_LENGTH = 0.8 * MAX_LENGTH;

function LengthCounter({length}: {length: number}): ReactElement {
  const {t} = useLocale();
  const isTooLong = length > MAX_LENGTH;
  return (
    <Row wrap style={styles.counter}>
      <Text variant="caption" color={isTooLong ? 'danger' : 'textSecondary'}>
        {t('common.fraction', {value: length, total: MAX_LENGTH})}
      </Text>
      {isTooLong && <FieldError message={t('validation.tooLong', {limit: MAX_LENGTH})} />}
    </Row>
  );
}

export function Composer({style}: {style: StyleProp<ViewStyle>}): ReactElement {
  const {t} = useLocale();
  const sendDraft = useSendDraft();
  const draftText = useSupportStore(state => state.draftText);
  const text = draftText.trim();

  return (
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
            frameStyle={styles.frame}
            style={styles.input}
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
  );
}

const styles = StyleSheet.create({
  composer: {paddingHorizontal: SIZE.tabBarMargin, paddingTop: SPACE.sm, paddingBottom: SPACE.md},
  counter: {columnGap: SPACE.md, paddingHorizontal: SPACE.sm},
  controls: {alignItems: 'flex-end'},
  frame: {borderRadius: SIZE.control / 2},
  input: {minHeight: SIZE.control - 2, maxHeight: 120, paddingHorizontal: SPACE.lg},
});
