import {createOwnImageUrl} from './createOwnImageUrl';
import {createUpload} from './createUpload';
import {deleteUnusedUploads} from './deleteUnusedUploads';

export const MEDIA_CALLABLES = {createOwnImageUrl, createUpload};

export const MEDIA_JOBS = {deleteUnusedUploads};
