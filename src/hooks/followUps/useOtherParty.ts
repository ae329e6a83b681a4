import {
  getOtherParty,
  getProviderContactFields,
  type AgendaEntry,
  type FollowUp,
  type PartyContact,
} from '@havali/domain';
import {useProviderRecord} from '../../store/providerRecordStore';
import {getOwnRole} from '../../store/sessionStore';
import {useProviderRevalidation} from '../directory/useProviderEntry';
import {useLocale} from '../useLocale';

export interface OtherParty extends Omit<PartyContact, 'phone'> {
  /** Null for a provider that is no longer listed, and for an agenda entry without a number. */
  phone: string | null;
}

/** A customer sees the provider's record, which is newer than the copy in `followUp`. */
export function useOtherParty(followUp: FollowUp): OtherParty {
  const role = getOwnRole(followUp);
  const record = useProviderRecord(followUp.providerId);
  if (role === 'provider' || !record?.isServerAnswer) {
    return getOtherParty(followUp, role);
  }
  return record.entry
    ? getOtherParty({...followUp, ...getProviderContactFields(record.entry)}, role)
    : {...getOtherParty(followUp, role), phone: null};
}

export function useEntryCustomer({customerName, customerPhone}: AgendaEntry): OtherParty {
  const {t} = useLocale();
  return {name: customerName || t('agendaEntry.unnamedCustomer'), phone: customerPhone || null};
}

/** Keeps `useOtherParty` current for the follow-ups that a screen shows. */
export function useOtherPartyRevalidation(followUps: FollowUp[]): void {
  useProviderRevalidation(
    followUps
      .filter(followUp => getOwnRole(followUp) === 'customer')
      .map(followUp => followUp.providerId),
  );
}
