import {listResponses, type FollowUp} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {FollowUpController} from '../../hooks/followUps/useFollowUpController';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../store/clockStore';
import {getOwnRole} from '../../store/sessionStore';
import {SIZE, SPACE, useFontScale} from '../../theme';
import {Button} from '../controls/Button';
import {Column, Row} from '../layout/Layout';
import {Text} from '../text/Text';
import {ConflictWarning} from './ConflictWarning';

export interface FollowUpControlProps {
  followUp: FollowUp;
  controller: FollowUpController;
}

// Below this ratio of window width to font scale, the destructive response would wrap alone and be the widest.
const MIN_WIDTH_FOR_ONE_ROW = 260;

interface ResponseButtonsProps extends FollowUpControlProps {
  isCompact?: boolean;
}

export function ResponseButtons({
  followUp,
  controller,
  isCompact = true,
}: ResponseButtonsProps): ReactElement | null {
  const {t} = useLocale();
  const now = useNow();
  const scaledWidth = useWindowDimensions().width / useFontScale();
  const responses = listResponses(followUp, getOwnRole(followUp), now);
  if (responses.length === 0) {
    return null;
  }
  const conflictingItem = responses.includes('propose')
    ? controller.findConflict(followUp)
    : undefined;
  const primaryResponse = conflictingItem ? 'propose' : responses[0];
  const otherResponses = responses.filter(response => response !== primaryResponse);
  const hasOwnPrimaryRow = responses.length > 2 && scaledWidth < MIN_WIDTH_FOR_ONE_ROW;
  const {isPending, variables} = controller.mutation;
  const isBusy = isPending && variables.followUp.id === followUp.id;
  return (
    <Column gap="sm">
      {primaryResponse === 'markDone' && <Text weight="bold">{t('followUps.wasItDone')}</Text>}
      <ConflictWarning scheduledAt={followUp.scheduledAt} conflictingItem={conflictingItem} />
      <Row wrap gap="sm">
        {[primaryResponse, ...otherResponses].map((response, index) => (
          <Button
            key={response}
            isCompact={isCompact}
            variant={index === 0 ? 'primary' : 'outline'}
            label={t(`followUps.responses.${response}`)}
            disabled={controller.isListShifting}
            isLoading={isBusy && variables.command === response}
            onPress={() => controller.runCommand(response, followUp)}
            style={[
              styles.button,
              index === 0 && styles.primaryButton,
              index === 0 && hasOwnPrimaryRow && styles.fullRow,
            ]}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, minWidth: SIZE.touchTarget, maxWidth: '100%', paddingHorizontal: SPACE.sm},
  primaryButton: {flexGrow: 4, minWidth: '30%'},
  fullRow: {flexBasis: '100%'},
});
