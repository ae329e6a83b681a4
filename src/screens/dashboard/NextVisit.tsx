import {
  formatTime,
  getOtherParty,
  isAgendaEntry,
  type AgendaEntry,
  type AgendaItem,
  type FollowUp,
} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/art/Icon';
import {Button} from '../../components/controls/Button';
import {Touchable} from '../../components/controls/Touchable';
import {Column, Row} from '../../components/layout/Layout';
import {LeadBlock} from '../../components/layout/LeadBlock';
import {Text} from '../../components/text/Text';
import {useDialNumber} from '../../hooks/contacts/useDialNumber';
import {useVisibleAddress} from '../../hooks/followUps/useAddress';
import {useExternalApps} from '../../hooks/followUps/useExternalApps';
import {useEntryCustomer, type OtherParty} from '../../hooks/followUps/useOtherParty';
import {useLocale} from '../../hooks/useLocale';
import {describeTimeUntil, isPhoneInOtherZone} from '../../i18n/describeSchedule';
import {joinTexts} from '../../i18n/joinTexts';
import type {Destination} from '../../services/externalUrls';
import {useNow} from '../../store/clockStore';
import {SPACE, useFontScale} from '../../theme';

// With less width, the title wraps below the time.
const MIN_TITLE_WIDTH = 110;

interface VisitBlockProps {
  visit: AgendaItem;
  customer: OtherParty;
  addressText: string;
  destination: Destination | null;
  onPress: () => void;
}

function VisitBlock({
  visit,
  customer: {name, phone},
  addressText,
  destination,
  onPress,
}: VisitBlockProps): ReactElement {
  const {t, language} = useLocale();
  const dialNumber = useDialNumber();
  const {openDirections} = useExternalApps();
  const titleWidth = MIN_TITLE_WIDTH * useFontScale();
  return (
    <LeadBlock tone="primary" testID="next-visit">
      <Touchable onPress={onPress} style={styles.summary}>
        <Row wrap style={styles.heading}>
          <Text variant="label" weight="bold" color="onLead">
            {t('dashboard.nextVisit')}
          </Text>
          <Text variant="label" color="onLead">
            {joinTexts(t, [
              describeTimeUntil(t, language, visit.scheduledAt, useNow()),
              isPhoneInOtherZone(visit.scheduledAt) && t('followUps.tehranTime'),
            ])}
          </Text>
        </Row>
        <Row wrap style={styles.details}>
          <Text variant="display" color="onLead" style={styles.time}>
            {formatTime(visit.scheduledAt, language)}
          </Text>
          <Column style={[styles.title, {flexBasis: titleWidth}]}>
            <Text weight="bold" color="onLead" numberOfLines={2}>
              {visit.title}
            </Text>
            <Text variant="label" color="onLead">
              {name}
            </Text>
          </Column>
        </Row>
        {addressText !== '' && (
          <Row gap="sm">
            <Icon name="map-marker" size={18} color="onLead" />
            <Text variant="label" color="onLead">
              {addressText}
            </Text>
          </Row>
        )}
      </Touchable>
      {(destination !== null || phone !== null) && (
        <Row wrap gap="sm">
          {destination && (
            <Button
              isCompact
              variant="lead"
              icon="navigation-variant"
              label={t('agenda.directions')}
              onPress={() => openDirections(destination)}
              style={styles.button}
            />
          )}
          {phone !== null && (
            <Button
              isCompact
              variant={destination ? 'leadSecondary' : 'lead'}
              icon="phone"
              label={t('followUps.call')}
              aria-label={t('directory.callProvider', {name})}
              onPress={() => dialNumber(phone)}
              style={styles.button}
            />
          )}
        </Row>
      )}
    </LeadBlock>
  );
}

function NextFollowUp({followUp}: {followUp: FollowUp}): ReactElement {
  const navigation = useNavigation();
  const {text, destination} = useVisibleAddress(followUp);
  return (
    <VisitBlock
      visit={followUp}
      customer={getOtherParty(followUp, 'provider')}
      addressText={text}
      destination={destination}
      onPress={() => navigation.navigate('FollowUpDetail', {followUpId: followUp.id})}
    />
  );
}

function NextEntry({entry}: {entry: AgendaEntry}): ReactElement {
  const navigation = useNavigation();
  const {id, addressText} = entry;
  return (
    <VisitBlock
      visit={entry}
      customer={useEntryCustomer(entry)}
      addressText={addressText}
      destination={addressText === '' ? null : {text: addressText, position: null}}
      onPress={() => navigation.navigate('AgendaEntry', {entryId: id})}
    />
  );
}

export function NextVisit({visit}: {visit: AgendaItem}): ReactElement {
  return isAgendaEntry(visit) ? <NextEntry entry={visit} /> : <NextFollowUp followUp={visit} />;
}

const styles = StyleSheet.create({
  summary: {gap: SPACE.sm},
  heading: {justifyContent: 'space-between', columnGap: SPACE.md},
  details: {columnGap: SPACE.md},
  title: {flexGrow: 1},
  time: {flexShrink: 0},
  button: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
});
