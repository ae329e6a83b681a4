import type {ReactElement} from 'react';
import {IconButton} from '../controls/IconButton';
import {useDialNumber} from '../../hooks/contacts/useDialNumber';
import type {OtherParty} from '../../hooks/followUps/useOtherParty';
import {useLocale} from '../../hooks/useLocale';

interface CallPartyButtonProps {
  party: OtherParty;
  variant?: 'plain' | 'surface';
}

/** Logs no ContactEvent: a call about a follow-up is not a new contact. */
export function CallPartyButton({
  party: {name, phone},
  variant = 'surface',
}: CallPartyButtonProps): ReactElement | null {
  const {t} = useLocale();
  const dialNumber = useDialNumber();
  return phone === null ? null : (
    <IconButton
      icon="phone"
      variant={variant}
      color="primary"
      label={t('directory.callProvider', {name})}
      onPress={() => dialNumber(phone)}
    />
  );
}
