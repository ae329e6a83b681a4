import {
  isPositionPlausible,
  localizeDigits,
  providerRegistrationSchema,
  type ProviderRegistration,
} from '@havali/domain';
import {useEffect} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {updateProviderDraft, useProviderDraftStore} from '../../store/providerDraftStore';
import {useUser} from '../../store/sessionStore';
import {useCatalog, useCity} from '../directory/useCatalog';
import {useLocale} from '../useLocale';
import {useSchemaForm} from '../useSchemaForm';
import {useRevalidation} from './useRevalidation';

/** The wizard's form. Every change is stored, because Android may kill the app behind the camera. */
export function useDraftForm(): UseFormReturn<ProviderRegistration> {
  const {language} = useLocale();
  const user = useUser();
  const {position, ...initialValues}: ProviderRegistration = {
    categoryIds: [],
    cityId: useCity().id,
    baseDistrictId: '',
    districts: [],
    position: null,
    displayName: user?.displayName ?? '',
    description: '',
    photoKey: '',
    contactPhone: localizeDigits(user?.phone ?? '', language),
    identityFileKey: '',
    ...useProviderDraftStore.getState().values,
  };
  const city = useCatalog().citiesById.get(initialValues.cityId);
  // The server would refuse a stored position that the current catalogue rules out.
  const hasPosition = position && isPositionPlausible(city, initialValues.baseDistrictId, position);
  const form = useSchemaForm(providerRegistrationSchema, {
    ...initialValues,
    position: hasPosition ? position : null,
  });
  useRevalidation(form);

  const {subscribe} = form;
  useEffect(
    () =>
      subscribe({formState: {values: true}, callback: ({values}) => updateProviderDraft({values})}),
    [subscribe],
  );
  return form;
}
