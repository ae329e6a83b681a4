import {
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
import {Column, Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useDistrictName} from '../../hooks/followUps/useAddress';
import {useEntryCustomer} from '../../hooks/followUps/useOtherParty';
import {useLocale} from '../../hooks/useLocale';
import {describeSeries} from '../../i18n/describeSchedule';
import {joinTexts} from '../../i18n/joinTexts';
import {useNow} from '../../store/clockStore';
import {RADIUS, SIZE, SPACE, type Tone} from '../../theme';

interface RowFrameProps {
  item: AgendaItem;
  tone: Tone;
  subtitle: string;
  trailing: ReactNode;
  onPress: () => void;
  children?: ReactNode;
}

// With less room for the card, the time moves above it.
const MIN_WIDTH_FOR_TIME_COLUMN = 300;

function RowFrame({
  item,
  tone,
  subtitle,
  trailing,
  onPress,
  children,
}: RowFrameProps): ReactElement {
  const {language} = useLocale();
  const {width, fontScale} = useWindowDimensions();
  const hasTimeColumn = width / fontScale >= MIN_WIDTH_FOR_TIME_COLUMN;
  return (
    <Column gap="sm" style={hasTimeColumn && styles.row}>
      <Text weight="bold" style={hasTimeColumn && [styles.time, {width: 46 * fontScale}]}>
        {formatTime(item.scheduledAt, language)}
      </Text>
      <Card tone={tone} style={[styles.card, hasTimeColumn && styles.fill]}>
        <Row wrap gap="xs">
          <Touchable onPress={onPress} style={[styles.summary, {flexBasis: 110 * fontScale}]}>
            <Text weight="bold" numberOfLines={2}>
              {item.title}
            </Text>
            <Text variant="label" color="textSecondary">
              {subtitle}
            </Text>
          </Touchable>
          {trailing}
        </Row>
        {children}
      </Card>
    </Column>
  );
}

export function FollowUpRow({followUp, controller}: FollowUpControlProps): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const status = getFollowUpStatus(followUp, useNow());
  const party = getOtherParty(followUp, 'provider');
  const subtitle = joinTexts(t, [party.name, useDistrictName(followUp)]);
  const isAgreed = status === 'Confirmed' || status === 'AwaitingDone';
  return (
    <RowFrame
      item={followUp}
      tone={STATE_APPEARANCES[status].tone}
      subtitle={followUp.series ? `${subtitle}\n${describeSeries(t, followUp.series)}` : subtitle}
      trailing={
        isAgreed ? (
          <CallPartyButton variant="plain" party={party} />
        ) : (
          <StatusBadge followUp={followUp} />
        )
      }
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
      subtitle={joinTexts(t, [entry.customerName, t('agenda.ownEntry')])}
      trailing={<CallPartyButton variant="plain" party={useEntryCustomer(entry)} />}
      onPress={() => navigation.navigate('AgendaEntry', {entryId: entry.id})}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start'},
  time: {flexShrink: 0, paddingTop: SPACE.md},
  card: {gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.compactCard},
  fill: {flex: 1},
  summary: {flexGrow: 1, flexShrink: 1, minHeight: SIZE.touchTarget},
});
