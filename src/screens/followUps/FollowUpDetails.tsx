import {
  findNextReminderTime,
  listCommands,
  listResponses,
  type FollowUpCommand,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {
  STATE_APPEARANCES,
  getFollowUpStatus,
  useCommandAppearance,
} from '../../components/followUps/appearance';
import {MutedPartyBanner} from '../../components/followUps/MutedPartyBanner';
import type {FollowUpControlProps} from '../../components/followUps/ResponseButtons';
import {VisitScreen} from '../../components/followUps/VisitScreen';
import {Card} from '../../components/layout/Card';
import {Column, Row} from '../../components/layout/Layout';
import {NotificationPermissionBanner} from '../../components/notifications/NotificationPermissionBanner';
import {CollapsibleText} from '../../components/text/CollapsibleText';
import {Text} from '../../components/text/Text';
import {useFollowUpCommands} from '../../hooks/followUps/useFollowUpCommands';
import {useIsOtherPartyMuted} from '../../hooks/followUps/useMutedParties';
import {useOtherPartyRevalidation} from '../../hooks/followUps/useOtherParty';
import {useLocale} from '../../hooks/useLocale';
import type {FollowUpSaveResult} from '../../navigation/routes';
import {useNow} from '../../store/clockStore';
import {getOwnRole} from '../../store/sessionStore';
import {FollowUpFacts} from './FollowUpFacts';
import {FollowUpLead} from './FollowUpLead';
import {MainAction} from './MainAction';
import {PartyCard} from './PartyCard';
import {StatusExplanation} from './StatusExplanation';

const SHORTCUT_COMMANDS: FollowUpCommand[] = [
  'edit',
  'propose',
  'addToCalendar',
  'bookAgain',
  'findAnother',
];

interface FollowUpDetailsProps extends FollowUpControlProps {
  saveResult?: FollowUpSaveResult;
}

function Shortcuts({followUp, controller}: FollowUpControlProps): ReactElement {
  const now = useNow();
  const getAppearance = useCommandAppearance(followUp);
  const {commands, continuation} = useFollowUpCommands(followUp);
  const footerCommands = [...listResponses(followUp, getOwnRole(followUp), now), continuation];
  const shortcuts = commands.filter(
    command => SHORTCUT_COMMANDS.includes(command) && !footerCommands.includes(command),
  );
  return (
    <Row wrap gap="sm">
      {shortcuts.map(command => (
        <Button
          key={command}
          isCompact
          variant="outline"
          icon={getAppearance(command).icon}
          label={getAppearance(command).label}
          onPress={() => controller.runCommand(command, followUp)}
          style={styles.shortcut}
        />
      ))}
    </Row>
  );
}

export function FollowUpDetails({saveResult, ...props}: FollowUpDetailsProps): ReactElement {
  const {followUp, controller} = props;
  const {t} = useLocale();
  const now = useNow();
  const isOtherPartyMuted = useIsOtherPartyMuted(followUp);
  useOtherPartyRevalidation([followUp]);
  const headerButtons = (
    <>
      {listCommands(followUp, getOwnRole(followUp), now).includes('share') && (
        <IconButton
          icon="share-variant-outline"
          color="onLead"
          label={t('followUps.commands.share')}
          onPress={() => controller.runCommand('share', followUp)}
        />
      )}
      <IconButton
        icon="dots-vertical"
        color="onLead"
        label={t('followUpDetail.moreActions')}
        onPress={() => controller.openMenu(followUp)}
      />
    </>
  );
  return (
    <VisitScreen
      title={followUp.title}
      tone={STATE_APPEARANCES[getFollowUpStatus(followUp, now)].tone}
      headerButtons={headerButtons}
      lead={<FollowUpLead followUp={followUp} />}
      footer={<MainAction {...props} />}>
      <StatusExplanation
        followUp={followUp}
        isOtherPartyMuted={isOtherPartyMuted}
        saveResult={saveResult}
      />
      {isOtherPartyMuted && <MutedPartyBanner followUp={followUp} />}
      <PartyCard {...props} />
      <FollowUpFacts followUp={followUp} isOtherPartyMuted={isOtherPartyMuted} />
      {findNextReminderTime(followUp, now) !== null && <NotificationPermissionBanner />}
      {followUp.note ? (
        <Card>
          <Column gap="xs">
            <Text variant="label" color="textSecondary">
              {t('followUpDetail.note')}
            </Text>
            <CollapsibleText selectable>{followUp.note}</CollapsibleText>
          </Column>
        </Card>
      ) : null}
      <Shortcuts {...props} />
    </VisitScreen>
  );
}

const styles = StyleSheet.create({shortcut: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'}});
