import {AppError, getErrorCode, type PortfolioItem} from '@havali/domain';
import {useMutation} from '@tanstack/react-query';
import {callFunction} from '../../services/api/callFunction';
import type {Services} from '../../services/createServices';
import type {LocalImage} from '../../services/device';
import {
  addPortfolioUpload,
  removePortfolioUpload,
  updatePortfolioUpload,
  usePortfolioUploadStore,
  type PortfolioUpload,
} from '../../store/portfolioUploadStore';
import {useSessionStore, useUserId} from '../../store/sessionStore';
import {useServices} from '../useServices';

interface PortfolioUploads {
  uploads: PortfolioUpload[];
  addImages: (images: LocalImage[]) => void;
  retryUpload: (upload: PortfolioUpload) => void;
}

async function sendUpload(
  {firebase, mediaStore}: Services,
  upload: PortfolioUpload,
): Promise<void> {
  const {id, userId, image} = upload;
  if (userId !== useSessionStore.getState().userId) {
    throw new AppError('signInRequired', `The user who queued upload ${id} has signed out`);
  }
  const imageKey =
    upload.imageKey ??
    (await mediaStore.upload(image, 'portfolio', progress =>
      updatePortfolioUpload(id, {progress}),
    ));
  updatePortfolioUpload(id, {imageKey});
  await callFunction(firebase, 'addPortfolioItem', {id, imageKey, caption: ''});
}

function recordFailure(error: Error, {id}: PortfolioUpload): void {
  updatePortfolioUpload(
    id,
    getErrorCode(error) === 'invalidFileKey' ? {error, imageKey: null} : {error},
  );
}

/** The photos that are queued, in progress or failed, and not yet among `items`. */
export function usePortfolioUploads(items: PortfolioItem[]): PortfolioUploads {
  const services = useServices();
  const userId = useUserId();
  const uploads = usePortfolioUploadStore(state => state.uploads);
  const {mutate} = useMutation({
    // One upload at a time keeps the chosen order, and gives each the whole of a slow connection.
    scope: {id: 'portfolioUpload'},
    mutationFn: (upload: PortfolioUpload) => sendUpload(services, upload),
    onSuccess: (_result, {id}) => removePortfolioUpload(id),
    onError: recordFailure,
  });
  return {
    uploads: uploads.filter(
      upload => upload.userId === userId && !items.some(item => item.id === upload.id),
    ),
    addImages(images) {
      for (const image of images) {
        const id = services.system.createId();
        const upload = {id, userId, image, imageKey: null, progress: 0, error: null};
        addPortfolioUpload(upload);
        mutate(upload);
      }
    },
    retryUpload(upload) {
      updatePortfolioUpload(upload.id, {error: null});
      mutate(upload);
    },
  };
}
