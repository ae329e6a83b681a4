import {
  findOpenProposal,
  formatTime,
  getDayOffset,
  getOtherParty,
  type AgendaEntry,
  type AgendaItem,
} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {STATE_APPEARANCES, getFollowUpStatus} from '../../components/followUps/appearance';
import {CallPartyButton} from '../../components/followUps/CallPartyButton';
import {
  ResponseButtons,
  type FollowUpControlProps,
} from '../../components/followUps/ResponseButtons';
import {StatusBadge} from '../../components/followUps/StatusBadge';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useDistrictName} from '../../hooks/followUps/useAddress';
import {useEntryCustomer} from '../../hooks/followUps/useOtherParty';
import {useLocale} from '../../hooks/useLocale';
import {describeDayAndTime, describeSeries} from '../../i18n/describeSchedule';
import {joinTexts} from '../../i18n/joinTexts';
import {useNow} from '../../store/clockStore';
import {RADIUS, SIZE, SPACE, type Tone} from '../../theme';

interface RowFrameProps {
  item: AgendaItem;
  tone: Tone;
  /** Each is its own paragraph, so that its direction does not depend on the others. */
  subtitleLines: string[];
  /** Unlike `callButton`, it wraps below the texts when the card is narrow. */
  badge?: ReactNode;
  callButton?: ReactNode;
  onPress: () => void;
  children?: ReactNode;
}

// In points at a font scale of 1. On a narrower screen, the time is rendered inside the card.
const MIN_WIDTH_FOR_TIME_COLUMN = 300;
const TIME_COLUMN_WIDTH = 46;
const MIN_SUMMARY_WIDTH = 130;

function RowFrame({
  item,
  tone,
  subtitleLines,
  badge,
  callButton,
  onPress,
  children,
}: RowFrameProps): ReactElement {
  const {language} = useLocale();
  const {width, fontScale} = useWindowDimensions();
  const hasTimeColumn = width / fontScale >= MIN_WIDTH_FOR_TIME_COLUMN;
  const time = formatTime(item.scheduledAt, language);
  return (
    <Row gap="sm" style={styles.row}>
      {hasTimeColumn && (
        <Text weight="bold" style={[styles.time, {width: TIME_COLUMN_WIDTH * fontScale}]}>
          {time}
        </Text>
      )}
      <Card tone={tone} style={styles.card}>
        <Row gap="xs">
          <Row fill wrap gap="xs">
            <Touchable
              onPress={onPress}
              style={[styles.summary, {flexBasis: MIN_SUMMARY_WIDTH * fontScale}]}>
              {!hasTimeColumn && <Text variant="title">{time}</Text>}
              <Text weight="bold" numberOfLines={2}>
                {item.title}
              </Text>
              {subtitleLines.map(line => (
                <Text key={line} variant="label" color="textSecondary">
                  {line}
                </Text>
              ))}
            </Touchable>
            {badge}
          </Row>
          {callButton}
        </Row>
        {children}
      </Card>
    </Row>
  );
}

export function FollowUpRow({followUp, controller}: FollowUpControlProps): ReactElement {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  const status = getFollowUpStatus(followUp, now);
  const proposedTime = findOpenProposal(followUp, now);
  const party = getOtherParty(followUp, 'provider');
  const subtitleLines = [
    joinTexts(t, [party.name, useDistrictName(followUp)]),
    followUp.series && describeSeries(t, followUp.series),
    proposedTime !== null &&
      t('agenda.ownProposal', {time: describeDayAndTime(t, language, proposedTime, now)}),
  ];
  const isAgreed = status === 'Confirmed' || status === 'AwaitingDone';
  return (
    <RowFrame
      item={followUp}
      tone={STATE_APPEARANCES[status].tone}
      subtitleLines={subtitleLines.flatMap(line => line || [])}
      badge={!isAgreed && <StatusBadge followUp={followUp} />}
      callButton={isAgreed && <CallPartyButton variant="plain" party={party} />}
      onPress={() =>
        navigation.navigate('FollowUpDetail', {followUpId: followUp.id, listedFollowUp: followUp})
      }>
      <ResponseButtons followUp={followUp} controller={controller} />
    </RowFrame>
  );
}

export function EntryRow({entry}: {entry: AgendaEntry}): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <RowFrame
      item={entry}
      tone={getDayOffset(entry.scheduledAt, useNow()) < 0 ? 'neutral' : 'primary'}
      subtitleLines={[joinTexts(t, [entry.customerName, t('agenda.ownEntry')])]}
      callButton={<CallPartyButton variant="plain" party={useEntryCustomer(entry)} />}
      onPress={() => navigation.navigate('AgendaEntry', {entryId: entry.id})}
    />
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  time: {flexShrink: 0, paddingTop: SPACE.md},
  card: {flex: 1, gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.compactCard},
  summary: {flexGrow: 1, flexShrink: 1, minHeight: SIZE.touchTarget},
});
