import {completeUpload} from './completeUpload';
import {createOwnImageUrl} from './createOwnImageUrl';
import {createUpload} from './createUpload';
import {deleteUnusedUploads} from './deleteUnusedUploads';

export const MEDIA_CALLABLES = {completeUpload, createOwnImageUrl, createUpload};

export const MEDIA_TASKS = {
  deleteUnusedUploads: {schedule: 'every 60 minutes', run: deleteUnusedUploads},
};
