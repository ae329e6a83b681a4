import type {ReactElement} from 'react';
import {useExternalApps} from '../../hooks/followUps/useExternalApps';
import {useLocale} from '../../hooks/useLocale';
import type {Destination} from '../../services/externalUrls';
import {IconButton} from '../controls/IconButton';

export function DirectionsButton({destination}: {destination: Destination}): ReactElement {
  const {t} = useLocale();
  const {openDirections} = useExternalApps();
  return (
    <IconButton
      variant="tinted"
      icon="navigation-variant"
      label={t('agenda.directions')}
      onPress={() => openDirections(destination)}
    />
  );
}
