import {deleteAccount, resumeDeletions} from './deleteAccount';

export const DELETION_CALLABLES = {deleteAccount};

export const DELETION_TASKS = {
  resumeDeletions: {schedule: 'every 5 minutes', run: resumeDeletions},
};
