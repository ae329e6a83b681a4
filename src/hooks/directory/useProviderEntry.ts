import {createListingEntry, type ListingEntry, type ProviderProfile} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';

/** Returns a function that opens a provider's page, which draws the name and Call from `entry`. */
export function useOpenProviderPage(): (entry: ListingEntry) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return entry => {
    // Not a route parameter, because a deep link could then supply its own phone number.
    queryClient.setQueryData(['openedEntry', entry.id], entry);
    navigation.navigate('ProviderPage', {providerId: entry.id});
  };
}

/** The provider's card: from `provider` once loaded, and before that from the card that was tapped. */
export function useProviderEntry(
  providerId: string,
  provider: ProviderProfile | null | undefined,
): ListingEntry | undefined {
  const queryClient = useQueryClient();
  return useMemo(
    () =>
      provider
        ? createListingEntry(provider)
        : queryClient.getQueryData<ListingEntry>(['openedEntry', providerId]),
    [provider, providerId, queryClient],
  );
}
