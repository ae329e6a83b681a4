import {deleteAccount, resumeDeletions} from './deleteAccount';

export const DELETION_CALLABLES = {deleteAccount};

export const DELETION_JOBS = {
  resumeDeletions: {schedule: 'every 5 minutes', run: resumeDeletions},
};
