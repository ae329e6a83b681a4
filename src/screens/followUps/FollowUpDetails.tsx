import {
  findAwaitedActions,
  findNextLeadMinutes,
  formatPhoneNumber,
  getFollowUpDisplayState,
  listCommands,
  type FollowUpCommand,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {Avatar} from '../../components/media/Avatar';
import {Card, Divider, ListCard} from '../../components/layout/Card';
import {STATE_APPEARANCES} from '../../components/followUps/appearance';
import {CommandRow} from '../../components/followUps/CommandRow';
import {FollowUpSummary} from '../../components/followUps/FollowUpSummary';
import type {FollowUpControlProps} from '../../components/followUps/ResponseButtons';
import {IconTile} from '../../components/art/IconTile';
import {Column} from '../../components/layout/Layout';
import {ListRow} from '../../components/layout/ListRow';
import {NotificationPermissionBanner} from '../../components/notifications/NotificationPermissionBanner';
import {OfflineBanner} from '../../components/feedback/OfflineBanner';
import {Text} from '../../components/text/Text';
import {CollapsibleText} from '../../components/text/CollapsibleText';
import {useOtherParty, useOtherPartyRevalidation} from '../../hooks/followUps/useOtherParty';
import {useLocale} from '../../hooks/useLocale';
import {describeFullTime, describeShortTime} from '../../i18n/describeSchedule';
import {useNow} from '../../store/clockStore';
import {getOwnRole} from '../../store/sessionStore';
import {CallPartyButton} from './CallPartyButton';

const TILE_SIZE = 36;

export function FollowUpDetails({followUp, controller}: FollowUpControlProps): ReactElement {
  const {t, language} = useLocale();
  const now = useNow();
  const role = getOwnRole(followUp);
  const party = useOtherParty(followUp);
  useOtherPartyRevalidation([followUp]);
  const state = getFollowUpDisplayState(followUp, now);
  const leadMinutes = findNextLeadMinutes(followUp, now);
  const hasReminder = leadMinutes !== undefined;
  const isTooLateForReminder = !hasReminder && followUp.isUpcoming && followUp.scheduledAt > now;
  const explanation =
    isTooLateForReminder && state === 'Pending' && role === 'provider'
      ? t('followUpDetail.confirmWithoutReminder')
      : t(`followUpDetail.explanations.${state}.${role}`);
  const footerCommands: FollowUpCommand[] = findAwaitedActions(followUp, role, now) ?? [];
  const commands = listCommands(followUp, role, now).filter(
    command => !footerCommands.includes(command),
  );
  return (
    <>
      <OfflineBanner message={t('followUpDetail.offline')} />
      <Card tone={STATE_APPEARANCES[state].tone}>
        <FollowUpSummary
          followUp={followUp}
          subtitle={describeShortTime(t, language, followUp.scheduledAt, now)}
        />
        <Divider />
        <Text variant="label">{explanation}</Text>
      </Card>
      {hasReminder && <NotificationPermissionBanner />}
      <ListCard>
        <ListRow
          leading={<IconTile icon="clock-outline" hue="blue" size={TILE_SIZE} />}
          title={describeFullTime(t, language, followUp.scheduledAt)}
          subtitle={t('followUps.tehranTime')}
        />
        {hasReminder && (
          <ListRow
            leading={<IconTile icon="bell-ring-outline" hue="amber" size={TILE_SIZE} />}
            title={t(`followUps.leadTimes.minutes${leadMinutes}`)}
            subtitle={t(
              state === 'Pending'
                ? 'followUpDetail.reminderIfConfirmed'
                : 'followUpDetail.reminder',
            )}
          />
        )}
        {isTooLateForReminder && (
          <ListRow
            leading={<IconTile icon="bell-off-outline" hue="brown" size={TILE_SIZE} />}
            title={t('followUpDetail.noReminder')}
            subtitle={t('followUpDetail.noReminderReason')}
          />
        )}
        <ListRow
          leading={<Avatar name={party.name} photoKey={party.photoKey} size={TILE_SIZE} />}
          title={party.name}
          subtitle={
            party.phone ? formatPhoneNumber(party.phone, language) : t('directory.noLongerListed')
          }
          trailing={<CallPartyButton party={party} />}
        />
      </ListCard>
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
      <ListCard testID="follow-up-commands">
        {commands.map(command => (
          <CommandRow key={command} command={command} followUp={followUp} controller={controller} />
        ))}
      </ListCard>
    </>
  );
}
