import {formatPhoneNumber, listContinuations, listResponses} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/art/Icon';
import {Touchable} from '../../components/controls/Touchable';
import {RatingLabel} from '../../components/directory/RatingLabel';
import {VerifiedName} from '../../components/directory/VerifiedName';
import {CallPartyButton} from '../../components/followUps/CallPartyButton';
import type {FollowUpControlProps} from '../../components/followUps/ResponseButtons';
import {Card, ListCard} from '../../components/layout/Card';
import {Column, Row} from '../../components/layout/Layout';
import {ListRow} from '../../components/layout/ListRow';
import {Avatar} from '../../components/media/Avatar';
import {Text} from '../../components/text/Text';
import {useOtherParty} from '../../hooks/followUps/useOtherParty';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../store/clockStore';
import {useProviderRecord} from '../../store/providerRecordStore';
import {getOwnRole} from '../../store/sessionStore';
import {SPACE, useHasRoomForIcon} from '../../theme';

/** Renders a Call button unless `MainAction` does. */
export function PartyCard({followUp, controller}: FollowUpControlProps): ReactElement {
  const {t, language} = useLocale();
  const party = useOtherParty(followUp);
  const entry = useProviderRecord(followUp.providerId)?.entry;
  const avatar = useHasRoomForIcon() && (
    <Avatar name={party.name} photoKey={party.photoKey} size={56} />
  );
  const phoneText = party.phone
    ? formatPhoneNumber(party.phone, language)
    : t('directory.noLongerListed');
  const now = useNow();
  const role = getOwnRole(followUp);
  const mainCommands = [
    ...listResponses(followUp, role, now),
    ...listContinuations(followUp, role, now),
  ];
  const callButton = mainCommands.length > 0 ? <CallPartyButton party={party} /> : null;
  if (role === 'provider') {
    return (
      <ListCard>
        <ListRow leading={avatar} title={party.name} subtitle={phoneText} trailing={callButton} />
      </ListCard>
    );
  }
  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() => controller.runCommand('viewProvider', followUp)}>
        <Row gap="md">
          {avatar}
          <Column fill>
            {entry ? (
              <VerifiedName name={party.name} variant="body" />
            ) : (
              <Text weight="bold">{party.name}</Text>
            )}
            {entry && (
              <RatingLabel isCompact ratingAvg={entry.ratingAvg} reviewCount={entry.reviewCount} />
            )}
            <Text variant="label" color="textSecondary">
              {phoneText}
            </Text>
          </Column>
          {!callButton && <Icon name="chevron-right" color="textSecondary" />}
        </Row>
      </Touchable>
      {callButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.md},
  summary: {flex: 1},
});
