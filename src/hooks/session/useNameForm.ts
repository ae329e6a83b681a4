import {displayNameSchema, type User} from '@havali/domain';
import type {Control} from 'react-hook-form';
import {z} from 'zod';
import {applyUserChange} from '../../store/sessionStore';
import {useCallable, type CallableMutation} from '../useCallable';
import {useSchemaForm} from '../useSchemaForm';

const nameFormSchema = z.object({displayName: displayNameSchema});

export interface NameForm {
  control: Control<z.input<typeof nameFormSchema>>;
  hasChanges: boolean;
  mutation: CallableMutation<'updateDisplayName'>;
  submitName: () => void;
}

export function useNameForm(user: User, onSuccess?: () => void): NameForm {
  const {control, formState, handleSubmit} = useSchemaForm(nameFormSchema, {
    displayName: user.displayName ?? '',
  });
  const mutation = useCallable('updateDisplayName', {
    onSuccess(_result, fields) {
      applyUserChange(user.id, fields);
      onSuccess?.();
    },
  });
  return {
    control,
    hasChanges: formState.isDirty && !mutation.isSuccess,
    mutation,
    submitName: handleSubmit(fields => mutation.mutate(fields)),
  };
}
