import type {ProviderProfileFields} from '@havali/domain';
import {useController, type UseControllerReturn} from 'react-hook-form';

/** Binds one field of the enclosing `FormProvider`, which is the wizard's or Edit profile's. */
export function useProfileField<Name extends keyof ProviderProfileFields>(
  name: Name,
): UseControllerReturn<ProviderProfileFields, Name> {
  return useController<ProviderProfileFields, Name>({name});
}
