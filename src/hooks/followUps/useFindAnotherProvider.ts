import type {FollowUp} from '@havali/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useIsProviderMode} from '../../store/sessionStore';
import {getProviderRecord} from '../../sync/providers/providerRecords';
import {useCatalog} from '../directory/useCatalog';
import {usePreferenceActions} from '../session/usePreferenceActions';

/** Returns a function that opens the list of a follow-up's skill, or all categories if that is unknown. */
export function useFindAnotherProvider(): (followUp: FollowUp) => void {
  const navigation = useNavigation();
  const isProviderMode = useIsProviderMode();
  const {setProviderMode} = usePreferenceActions();
  const {categoriesById} = useCatalog();
  const [request, setRequest] = useState<{categoryId?: string} | null>(null);

  // The Home tab exists only once provider mode is off.
  useEffect(() => {
    if (request && !isProviderMode) {
      const route = request.categoryId
        ? {screen: 'ProviderList', params: request}
        : {screen: 'AllCategories'};
      navigation.dispatch(
        StackActions.popTo('Main', {screen: 'HomeTab', params: {...route, initial: false}}),
      );
    }
  }, [request, isProviderMode, navigation]);

  return ({categoryId, providerId}) => {
    const categoryIds = [categoryId, getProviderRecord(providerId)?.entry?.categoryIds[0]];
    if (isProviderMode) {
      setProviderMode(false);
    }
    setRequest({categoryId: categoryIds.find(id => id && categoriesById.has(id))});
  };
}
