import {displayNameSchema, type User} from '@havali/domain';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Control} from 'react-hook-form';
import {z} from 'zod';
import {updateDisplayName} from '../../services/api/sessionApi';
import {useSchemaForm} from '../useSchemaForm';
import {useServices} from '../useServices';

const nameFormSchema = z.object({displayName: displayNameSchema});

export interface NameForm {
  control: Control<z.input<typeof nameFormSchema>>;
  hasChanges: boolean;
  mutation: UseMutationResult<void, Error, string>;
  submitName: () => void;
}

export function useNameForm(user: User, onSuccess?: () => void): NameForm {
  const {firebase} = useServices();
  const {control, formState, handleSubmit} = useSchemaForm(nameFormSchema, {
    displayName: user.displayName ?? '',
  });
  const mutation = useMutation({
    mutationFn: (displayName: string) => updateDisplayName(firebase, user.id, displayName),
    onSuccess,
  });
  return {
    control,
    hasChanges: formState.isDirty && !mutation.isSuccess,
    mutation,
    submitName: handleSubmit(({displayName}) => mutation.mutate(displayName)),
  };
}
