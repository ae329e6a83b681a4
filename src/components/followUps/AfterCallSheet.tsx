import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useCallProvider} from '../../hooks/contacts/useCallProvider';
import {useEndedCall, type EndedCall} from '../../hooks/contacts/useLastCall';
import {useSignedInNavigation} from '../../hooks/session/useSignedInNavigation';
import {useLocale} from '../../hooks/useLocale';
import type {CallCandidate} from '../../store/candidateListStore';
import {clearLastCall} from '../../store/lastCallStore';
import {useOwnProviderId} from '../../store/sessionStore';
import {SPACE} from '../../theme';
import {Button} from '../controls/Button';
import {AvailabilityLabel} from '../directory/AvailabilityLabel';
import {RatingLabel} from '../directory/RatingLabel';
import {VerifiedName} from '../directory/VerifiedName';
import {Divider} from '../layout/Card';
import {Column, Row} from '../layout/Layout';
import {Avatar} from '../media/Avatar';
import {Sheet} from '../overlays/Sheet';
import {Text} from '../text/Text';

function NextCandidate({entry, distanceKm}: CallCandidate): ReactElement {
  const {t} = useLocale();
  const callProvider = useCallProvider();
  return (
    <>
      <Divider />
      <Text role="heading" weight="bold">
        {t('afterCall.noAnswer')}
      </Text>
      <Row wrap gap="md">
        <Avatar name={entry.displayName} photoKey={entry.photoKey} size={48} />
        <Column fill style={styles.details}>
          <VerifiedName name={entry.displayName} variant="body" />
          <Row wrap style={styles.facts}>
            <RatingLabel ratingAvg={entry.ratingAvg} reviewCount={entry.reviewCount} />
            {distanceKm !== null && (
              <Text variant="label" color="textSecondary">
                {t('directory.distance', {distanceKm})}
              </Text>
            )}
            <AvailabilityLabel provider={entry} />
          </Row>
        </Column>
        <Button
          isCompact
          variant="secondary"
          icon="phone"
          label={t('followUps.call')}
          aria-label={t('directory.callProvider', {name: entry.displayName})}
          onPress={() => callProvider(entry)}
        />
      </Row>
    </>
  );
}

function CallOutcomeSheet({provider, categoryId, nextCandidate}: EndedCall): ReactElement {
  const {t} = useLocale();
  const openSignedInRoute = useSignedInNavigation();
  const {id: providerId, displayName: name, photoKey} = provider;

  function openForm(): void {
    clearLastCall();
    openSignedInRoute({
      name: 'FollowUpForm',
      params: {providerId, categoryId},
    });
  }

  return (
    <Sheet
      isOpen
      title={t('afterCall.title', {name})}
      leading={<Avatar name={name} photoKey={photoKey} size={52} />}
      onClose={clearLastCall}>
      <Button icon="calendar-check-outline" label={t('afterCall.agreed')} onPress={openForm} />
      <Text variant="label" color="textSecondary" align="center">
        {t('afterCall.agreedHint')}
      </Text>
      {nextCandidate && <NextCandidate {...nextCandidate} />}
      <Button isCompact variant="outline" label={t('afterCall.dismiss')} onPress={clearLastCall} />
    </Sheet>
  );
}

/** Asks how a call to a provider went, when the user returns from the dialer. */
export function AfterCallSheet(): ReactElement | null {
  const call = useEndedCall();
  const ownProviderId = useOwnProviderId();
  return call && call.provider.id !== ownProviderId ? <CallOutcomeSheet {...call} /> : null;
}

const styles = StyleSheet.create({details: {minWidth: '40%'}, facts: {columnGap: SPACE.sm}});
