import {emptyInputSchema} from '../schemas';

export const DELETION_CALLABLE_SCHEMAS = {
  deleteAccount: emptyInputSchema,
};

export interface DeletionCallableResults {
  deleteAccount: void;
}
