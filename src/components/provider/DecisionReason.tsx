import type {ReactElement} from 'react';
import {RADIUS, SPACE, createThemedStyles} from '../../theme';
import {Column} from '../layout/Layout';
import {Text} from '../text/Text';
import {UserText} from '../text/UserText';

interface DecisionReasonProps {
  label: string;
  /** Nothing is rendered while this is null. */
  reason: string | null;
}

/** An admin's reason for a rejection or a suspension. */
export function DecisionReason({label, reason}: DecisionReasonProps): ReactElement | null {
  const styles = useStyles();
  return reason === null ? null : (
    <Column accessible style={styles.reason}>
      <Text variant="label" weight="bold" color="danger">
        {label}
      </Text>
      <UserText>{reason}</UserText>
    </Column>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  reason: {padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.dangerTint},
}));
