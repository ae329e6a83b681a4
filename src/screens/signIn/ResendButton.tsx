import type {EpochMs} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {Icon} from '../../components/art/Icon';
import {Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useCountdown} from '../../hooks/session/useCountdown';
import {useLocale} from '../../hooks/useLocale';
import {SIZE, useHasRoomForIcon} from '../../theme';

interface ResendButtonProps {
  resendAt: EpochMs;
  isLoading: boolean;
  onPress: () => void;
}

/** Renders a countdown instead of the button until `resendAt`. */
export function ResendButton({resendAt, ...props}: ResendButtonProps): ReactElement {
  const {t} = useLocale();
  const hasRoomForIcon = useHasRoomForIcon();
  const secondCount = useCountdown(resendAt);
  if (secondCount === 0) {
    return (
      <Button {...props} isCompact variant="secondary" icon="refresh" label={t('signIn.resend')} />
    );
  }
  return (
    <Row gap="xs" style={styles.countdown}>
      {hasRoomForIcon && <Icon name="timer-outline" size={18} color="textSecondary" />}
      <Text variant="label" color="textSecondary" align="center">
        {t('signIn.resendCountdown', {count: secondCount})}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  countdown: {justifyContent: 'center', minHeight: SIZE.touchTarget},
});
