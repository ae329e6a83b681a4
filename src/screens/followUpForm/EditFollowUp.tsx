import {formatAmount, getAddressValues, listAllowedActions, type FollowUp} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {FormFallback} from '../../components/followUps/FormFallback';
import {MissingFollowUp} from '../../components/followUps/MissingFollowUp';
import {useOwnAddress} from '../../hooks/followUps/useAddress';
import {useFollowUp} from '../../hooks/followUps/useFollowUps';
import {useCallable} from '../../hooks/useCallable';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../store/clockStore';
import {useProviderRecord} from '../../store/providerRecordStore';
import {FollowUpForm} from './FollowUpForm';

function StoredFollowUpForm({followUp}: {followUp: FollowUp}): ReactElement {
  const {t, language} = useLocale();
  const {id, revision, providerId, title, note, scheduledAt, leadMinutes, amountToman} = followUp;
  const {mutateAsync: editFollowUp} = useCallable('editFollowUp');
  const cityId = useProviderRecord(providerId)?.entry?.cityId;
  const isEditable = listAllowedActions(followUp, 'customer', useNow()).includes('edit');
  const addressQuery = useOwnAddress(followUp);
  // Keeps the form mounted while a newly added address is loading.
  const [address, setAddress] = useState(addressQuery.data);
  if (addressQuery.data !== undefined && addressQuery.data !== address) {
    setAddress(addressQuery.data);
  }

  if (address === undefined) {
    return <FormFallback title={t('followUpForm.edit.title')} query={addressQuery} />;
  }
  return (
    <FollowUpForm
      followUpId={id}
      provider={{
        id: providerId,
        cityId,
        displayName: followUp.providerName,
        photoKey: followUp.providerPhotoKey,
      }}
      defaultValues={{
        title,
        note,
        scheduledAt,
        leadMinutes,
        address: getAddressValues(followUp, address),
        amountToman: amountToman ? formatAmount(amountToman, language) : '',
        recurrence: null,
      }}
      storedFollowUp={followUp}
      refusalMessage={isEditable ? undefined : t('followUpForm.closedMeanwhile')}
      saveValues={values => editFollowUp({...values, id, revision})}
    />
  );
}

export function EditFollowUp({followUpId}: {followUpId: string}): ReactElement {
  const {t} = useLocale();
  const query = useFollowUp(followUpId);
  return query.data ? (
    <StoredFollowUpForm followUp={query.data} />
  ) : (
    <FormFallback title={t('followUpForm.edit.title')} query={query}>
      <MissingFollowUp />
    </FormFallback>
  );
}
