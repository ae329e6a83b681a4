import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SPACE, createThemedStyles} from '../../theme';
import {Column} from '../Layout';
import {Text} from '../Text';
import {UserText} from '../UserText';

/** An admin's reason for rejecting a submission. Nothing is rendered while `reason` is null. */
export function RejectReason({reason}: {reason: string | null}): ReactElement | null {
  const {t} = useLocale();
  const styles = useStyles();
  return reason === null ? null : (
    <Column accessible style={styles.reason}>
      <Text variant="label" weight="bold" color="danger">
        {t('media.rejectReason')}
      </Text>
      <UserText>{reason}</UserText>
    </Column>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  reason: {padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.dangerTint},
}));
