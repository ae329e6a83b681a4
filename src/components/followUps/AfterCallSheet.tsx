import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useCallProvider} from '../../hooks/contacts/useCallProvider';
import {useEndedCall, type EndedCall} from '../../hooks/contacts/useLastCall';
import {useSignedInNavigation} from '../../hooks/session/useSignedInNavigation';
import {useLocale} from '../../hooks/useLocale';
import type {CallCandidate} from '../../store/candidateListStore';
import {clearLastCall} from '../../store/lastCallStore';
import {useOwnProviderId} from '../../store/sessionStore';
import {SPACE, useHasRoomForIcon} from '../../theme';
import {Button} from '../controls/Button';
import {IconButton} from '../controls/IconButton';
import {AvailabilityLabel} from '../directory/AvailabilityLabel';
import {RatingLabel} from '../directory/RatingLabel';
import {VerifiedName} from '../directory/VerifiedName';
import {Divider} from '../layout/Card';
import {Column, Row} from '../layout/Layout';
import {Avatar} from '../media/Avatar';
import {Sheet} from '../overlays/Sheet';
import {Text} from '../text/Text';

// In points at a font scale of 1. On a narrower screen, the Call button has only its icon.
const MIN_WIDTH_FOR_CALL_LABEL = 350;

function NextCandidate({entry, distanceKm}: CallCandidate): ReactElement {
  const {t} = useLocale();
  const callProvider = useCallProvider();
  const {width, fontScale} = useWindowDimensions();
  const callLabel = t('directory.callProvider', {name: entry.displayName});
  return (
    <>
      <Divider />
      <Text role="heading" weight="bold">
        {t('afterCall.noAnswer')}
      </Text>
      <Row gap="md">
        {useHasRoomForIcon() && (
          <Avatar name={entry.displayName} photoKey={entry.photoKey} size={48} />
        )}
        <Column fill>
          <VerifiedName name={entry.displayName} variant="body" />
          <Row wrap style={styles.facts}>
            <RatingLabel isCompact ratingAvg={entry.ratingAvg} reviewCount={entry.reviewCount} />
            {distanceKm !== null && (
              <Text variant="label" color="textSecondary">
                {t('directory.distance', {distanceKm})}
              </Text>
            )}
            <AvailabilityLabel provider={entry} />
          </Row>
        </Column>
        {width / fontScale >= MIN_WIDTH_FOR_CALL_LABEL ? (
          <Button
            isCompact
            variant="secondary"
            icon="phone"
            label={t('followUps.call')}
            aria-label={callLabel}
            onPress={() => callProvider(entry)}
          />
        ) : (
          <IconButton
            variant="tinted"
            icon="phone"
            label={callLabel}
            onPress={() => callProvider(entry)}
          />
        )}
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
      leading={useHasRoomForIcon() && <Avatar name={name} photoKey={photoKey} size={52} />}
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

/** Opens when the app returns to the foreground after a call to a provider. */
export function AfterCallSheet(): ReactElement | null {
  const call = useEndedCall();
  const ownProviderId = useOwnProviderId();
  return call && call.provider.id !== ownProviderId ? <CallOutcomeSheet {...call} /> : null;
}

const styles = StyleSheet.create({facts: {columnGap: SPACE.sm}});
