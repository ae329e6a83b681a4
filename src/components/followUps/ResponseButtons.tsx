import {findAwaitedActions, type FollowUp} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {FollowUpController} from '../../hooks/followUps/useFollowUpController';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../store/clockStore';
import {getOwnRole} from '../../store/sessionStore';
import {Button} from '../controls/Button';
import {Column, Row} from '../layout/Layout';
import {Text} from '../text/Text';

export interface FollowUpControlProps {
  followUp: FollowUp;
  controller: FollowUpController;
}

export function ResponseButtons({followUp, controller}: FollowUpControlProps): ReactElement | null {
  const {t} = useLocale();
  const responses = findAwaitedActions(followUp, getOwnRole(followUp), useNow());
  if (!responses) {
    return null;
  }
  const [primaryAction, secondaryAction] = responses;
  const {isPending, variables} = controller.mutation;
  const isBusy = isPending && variables.followUp.id === followUp.id;
  return (
    <Column gap="sm">
      {primaryAction === 'markDone' && <Text weight="bold">{t('followUps.wasItDone')}</Text>}
      <Row wrap gap="sm">
        <Button
          isCompact
          icon="check"
          label={t(`followUps.responses.${primaryAction}`)}
          disabled={controller.isListShifting}
          isLoading={isBusy && variables.command === primaryAction}
          onPress={() => controller.runCommand(primaryAction, followUp)}
          style={styles.button}
        />
        <Button
          isCompact
          variant="outline"
          label={t(`followUps.responses.${secondaryAction}`)}
          disabled={controller.isListShifting}
          onPress={() => controller.runCommand(secondaryAction, followUp)}
          style={styles.button}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'}});
