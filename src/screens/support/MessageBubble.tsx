import {formatTime} from '@havali/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../../components/art/Icon';
import {WriteFailure} from '../../components/feedback/FailedWrites';
import {Row} from '../../components/layout/Layout';
import {CollapsibleText} from '../../components/text/CollapsibleText';
import {Text} from '../../components/text/Text';
import type {ThreadMessage} from '../../hooks/support/useThreadMessages';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SPACE, createThemedStyles} from '../../theme';

const STATUS_ICONS = {
  reply: 'headset',
  sent: 'check',
  queued: 'clock-outline',
  failed: 'alert-circle-outline',
} as const;

function getVariant({fromSupport, outboxItem}: ThreadMessage): keyof typeof STATUS_ICONS {
  if (fromSupport) {
    return 'reply';
  }
  if (!outboxItem) {
    return 'sent';
  }
  return outboxItem.failureCode ? 'failed' : 'queued';
}

export function MessageBubble({message}: {message: ThreadMessage}): ReactElement {
  const {t, language} = useLocale();
  const styles = useStyles();
  const variant = getVariant(message);
  const statusColor = variant === 'failed' ? 'danger' : 'textSecondary';
  return (
    <View style={[styles.bubble, !message.fromSupport && styles.own, styles[variant]]}>
      <CollapsibleText selectable collapsedLineCount={12}>
        {message.text}
      </CollapsibleText>
      <Row gap="xs">
        <Icon name={STATUS_ICONS[variant]} size={14} color={statusColor} />
        <Text variant="caption" color={statusColor}>
          {t(`support.statuses.${variant}`, {time: formatTime(message.sentAt, language)})}
        </Text>
      </Row>
      {message.outboxItem && <WriteFailure item={message.outboxItem} />}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bubble: {
    gap: 2,
    maxWidth: '85%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.compactCard,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  own: {alignSelf: 'flex-end', borderBottomEndRadius: SPACE.xs},
  reply: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: SPACE.xs,
    backgroundColor: colors.surface,
  },
  sent: {backgroundColor: colors.primaryTint},
  failed: {backgroundColor: colors.dangerTint},
  queued: {borderStyle: 'dashed', borderColor: colors.textSecondary},
}));
