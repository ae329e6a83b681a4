import {getErrorCode, type ErrorCode} from '@havali/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {MEMORY_ONLY} from '../services/queryCache';
import {fetchOwnDocument} from '../services/api/submissionsApi';
import {getUnconfirmedId, setUnconfirmedId} from '../store/submissionStore';
import {useServices} from './useServices';

/** After any other error, the server has not stored the document. */
const POSSIBLY_COMMITTED_CODES: ErrorCode[] = ['outcomeUnknown', 'serverError'];

interface DocumentCreation<Data> {
  /** The same for every attempt, so that a double tap or a retry creates one document. */
  id: string;
  /** The document that an earlier instance of the form created without a response, or null. */
  earlierDocumentQuery: UseQueryResult<Data | null>;
  /** Keeps `id` on the phone until the outcome of `sendRequest` is known. */
  createDocument(sendRequest: () => Promise<void>): Promise<void>;
  /** Generates a new `id`. Call it once the earlier document has been shown. */
  replaceId(): void;
}

/** Prevents a duplicate when the form `formKey`, or the app, is closed after a lost response. */
export function useDocumentCreation<Data>(
  collectionName: string,
  formKey: string,
): DocumentCreation<Data> {
  const {firebase, system} = useServices();
  const [earlierId] = useState(() => getUnconfirmedId(formKey));
  const [id, setId] = useState(() => earlierId ?? system.createId());
  const earlierDocumentQuery = useQuery({
    ...MEMORY_ONLY,
    queryKey: ['earlierDocument', collectionName, id],
    queryFn: () => fetchOwnDocument<Data>(firebase, collectionName, id),
    initialData: id === earlierId ? undefined : null,
    staleTime: Infinity,
    gcTime: 0,
  });

  async function createDocument(sendRequest: () => Promise<void>): Promise<void> {
    const previousId = getUnconfirmedId(formKey);
    setUnconfirmedId(formKey, id);
    try {
      await sendRequest();
      setUnconfirmedId(formKey, undefined);
    } catch (error) {
      if (!POSSIBLY_COMMITTED_CODES.includes(getErrorCode(error))) {
        setUnconfirmedId(formKey, previousId);
      }
      throw error;
    }
  }

  function replaceId(): void {
    setUnconfirmedId(formKey, undefined);
    setId(system.createId());
  }

  return {id, earlierDocumentQuery, createDocument, replaceId};
}
