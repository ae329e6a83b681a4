import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SPACE, createThemedStyles} from '../../theme';
import {Column} from '../layout/Layout';
import {Text} from '../text/Text';
import {UserText} from '../text/UserText';

/** An admin's reason for a rejection or a suspension. Renders nothing while `reason` is null. */
export function DecisionReason({reason}: {reason: string | null}): ReactElement | null {
  const {t} = useLocale();
  const styles = useStyles();
  return reason === null ? null : (
    <Column accessible style={styles.reason}>
      <Text variant="label" weight="bold" color="danger">
        {t('dashboard.statusReason')}
      </Text>
      <UserText>{reason}</UserText>
    </Column>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  reason: {padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.dangerTint},
}));
