import {idSchema} from '@havali/domain';
import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

const submissionStateSchema = z.object({
  /** The id of each sent document whose outcome is unknown. */
  unconfirmedIdsByFormKey: z.record(z.string(), idSchema.optional()),
});

export const useSubmissionStore = createPersistedStore('submissions', submissionStateSchema, {
  unconfirmedIdsByFormKey: {},
});

export function getUnconfirmedId(formKey: string): string | undefined {
  return useSubmissionStore.getState().unconfirmedIdsByFormKey[formKey];
}

export function setUnconfirmedId(formKey: string, id: string | undefined): void {
  useSubmissionStore.setState(({unconfirmedIdsByFormKey}) => ({
    unconfirmedIdsByFormKey: {...unconfirmedIdsByFormKey, [formKey]: id},
  }));
}
