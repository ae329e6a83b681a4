import type {ReactElement} from 'react';
import {useDialNumber} from '../../hooks/contacts/useDialNumber';
import type {OtherParty} from '../../hooks/followUps/useOtherParty';
import {useLocale} from '../../hooks/useLocale';
import {useFontScale} from '../../theme';
import {Button} from '../controls/Button';
import {IconButton} from '../controls/IconButton';

// The label length that fits one line on a narrow phone at a font scale of 1.
const MAX_LABEL_LENGTH = 30;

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

interface CallFooterButtonProps {
  name: string;
  phone: string;
  disabled?: boolean;
}

/** The full-width form of `CallPartyButton`. It omits a `name` that would wrap. */
export function CallFooterButton({name, phone, disabled}: CallFooterButtonProps): ReactElement {
  const {t} = useLocale();
  const dialNumber = useDialNumber();
  const fullLabel = t('directory.callProvider', {name});
  const isLabelLong = fullLabel.length * useFontScale() > MAX_LABEL_LENGTH;
  return (
    <Button
      icon="phone"
      label={isLabelLong ? t('followUps.call') : fullLabel}
      aria-label={fullLabel}
      disabled={disabled}
      onPress={() => dialNumber(phone)}
    />
  );
}
