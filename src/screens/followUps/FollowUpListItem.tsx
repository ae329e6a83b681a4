import {findOpenProposal, listResponses, type FollowUpCommand} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {CallPartyButton} from '../../components/followUps/CallPartyButton';
import {Avatar} from '../../components/media/Avatar';
import {Divider} from '../../components/layout/Card';
import {useCommandAppearance} from '../../components/followUps/appearance';
import {FollowUpCard} from '../../components/followUps/FollowUpCard';
import {
  ResponseButtons,
  type FollowUpControlProps,
} from '../../components/followUps/ResponseButtons';
import {IconButton} from '../../components/controls/IconButton';
import {Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useFollowUpCommands} from '../../hooks/followUps/useFollowUpCommands';
import {useOtherParty} from '../../hooks/followUps/useOtherParty';
import {useLocale} from '../../hooks/useLocale';
import {describeFullTime} from '../../i18n/describeSchedule';
import {useNow} from '../../store/clockStore';
import {getOwnRole} from '../../store/sessionStore';
import {NextVisitBlock} from './NextVisitBlock';

const SHORTCUT_COMMANDS: FollowUpCommand[] = ['addToCalendar', 'bookAgain'];
// Above this font scale, the buttons wrap below the name.
const MAX_INLINE_FONT_SCALE = 1.3;

interface PartyRowProps extends FollowUpControlProps {
  isOnLead?: boolean;
}

function PartyRow({followUp, controller, isOnLead}: PartyRowProps): ReactElement {
  const {t} = useLocale();
  const getAppearance = useCommandAppearance(followUp);
  const hasLargeFont = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  const party = useOtherParty(followUp);
  const shortcut = useFollowUpCommands(followUp).commands.find(command =>
    SHORTCUT_COMMANDS.includes(command),
  );
  const buttonVariant = isOnLead ? 'lead' : 'surface';
  return (
    <Row wrap gap="sm">
      <Row fill gap="sm" style={hasLargeFont && styles.fullWidth}>
        <Avatar name={party.name} photoKey={party.photoKey} size={34} />
        <Text variant="label" weight="bold" color={isOnLead ? 'onLead' : 'text'} numberOfLines={2}>
          {party.name}
        </Text>
      </Row>
      <CallPartyButton party={party} />
      {shortcut && (
        <IconButton
          variant={buttonVariant}
          icon={getAppearance(shortcut).icon}
          label={getAppearance(shortcut).label}
          onPress={() => controller.runCommand(shortcut, followUp)}
        />
      )}
      <IconButton
        variant={buttonVariant}
        icon="dots-horizontal"
        label={t('followUps.moreActions', {title: followUp.title})}
        onPress={() => controller.openMenu(followUp)}
      />
    </Row>
  );
}

interface FollowUpListItemProps extends FollowUpControlProps {
  /** The first upcoming follow-up, which is the lead block unless it awaits a response. */
  isNext: boolean;
}

export function FollowUpListItem({
  followUp,
  controller,
  isNext,
}: FollowUpListItemProps): ReactElement {
  const {t, language} = useLocale();
  const now = useNow();
  const responses = listResponses(followUp, getOwnRole(followUp), now);
  const proposedTime = findOpenProposal(followUp, now);
  if (isNext && responses.length === 0) {
    return (
      <NextVisitBlock followUp={followUp}>
        <PartyRow isOnLead followUp={followUp} controller={controller} />
      </NextVisitBlock>
    );
  }
  return (
    <FollowUpCard followUp={followUp}>
      <Divider />
      <PartyRow followUp={followUp} controller={controller} />
      {proposedTime !== null && (
        <Text weight="bold">
          {t('followUps.proposedTime', {time: describeFullTime(t, language, proposedTime)})}
        </Text>
      )}
      <ResponseButtons followUp={followUp} controller={controller} />
    </FollowUpCard>
  );
}

const styles = StyleSheet.create({fullWidth: {minWidth: '100%'}});
