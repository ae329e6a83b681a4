import {isFollowUpUpcoming, type FollowUp, type FollowUpAddress} from '@havali/domain';
import {joinTexts} from '../../i18n/joinTexts';
import {watchPrivateDocument, watchSharedAddresses} from '../../services/api/followUpsApi';
import type {Destination} from '../../services/externalUrls';
import {useNow} from '../../store/clockStore';
import {useOwnProviderId, useUserId} from '../../store/sessionStore';
import {getSharedAddressesQueryKey} from '../../sync/account/sharedAddresses';
import {useCatalog} from '../directory/useCatalog';
import {useCatalogNames} from '../directory/useCatalogNames';
import {useLiveQuery} from '../useLiveQuery';
import {useLocale} from '../useLocale';
import {useServices} from '../useServices';
import type {FollowUpQuery} from './useFollowUps';

/** The customer's street address. `data` is null for a follow-up that has none. */
export function useOwnAddress({
  id,
  hasAddress,
  customerId,
}: FollowUp): FollowUpQuery<FollowUpAddress | null> {
  const {firebase} = useServices();
  const isReadable = useUserId() === customerId && hasAddress;
  const {data, error, isFetching, refetch} = useLiveQuery(
    ['followUpAddress', customerId, id],
    isReadable ? watchPrivateDocument<FollowUpAddress>(firebase, 'followUpAddresses', id) : null,
  );
  return {data: isReadable ? data : null, error, isFetching, refetch};
}

/** The addresses of the provider's Confirmed follow-ups. */
function useSharedAddresses(): FollowUpAddress[] {
  const {firebase} = useServices();
  const userId = useUserId();
  const isProvider = useOwnProviderId() !== null;
  return (
    useLiveQuery(
      getSharedAddressesQueryKey(userId),
      userId !== null && isProvider ? watchSharedAddresses(firebase, userId) : null,
    ).data ?? []
  );
}

export function useDistrictName({district}: Pick<FollowUp, 'district'>): string {
  const {getAreaName} = useCatalogNames();
  return district ? getAreaName(district.cityId, district.id) : '';
}

interface VisibleAddress {
  /** The district and as much of the street address as the user may see. It can be empty. */
  text: string;
  /** Null without a street address or a position. */
  destination: Destination | null;
}

export function useVisibleAddress(followUp: FollowUp): VisibleAddress {
  const {t, language} = useLocale();
  const {citiesById} = useCatalog();
  const districtName = useDistrictName(followUp);
  const ownAddress = useOwnAddress(followUp).data;
  const sharedAddress = useSharedAddresses().find(({id}) => id === followUp.id);
  const isShared = isFollowUpUpcoming(followUp, useNow());
  const address = ownAddress ?? (isShared ? sharedAddress : undefined);
  const text = joinTexts(t, [districtName, address?.text]);
  const cityName = followUp.district && citiesById.get(followUp.district.cityId)?.name[language];
  return {
    text,
    destination: address
      ? {text: joinTexts(t, [cityName, text]), position: address.position}
      : null,
  };
}
