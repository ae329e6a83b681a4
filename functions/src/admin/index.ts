import {addCity, publishCatalog} from './catalog';
import {createDocumentUrl} from './createDocumentUrl';
import {decideIdentityDocument, decideLicense, decideProfileChange} from './decisions';
import {listPendingApprovals} from './listPendingApprovals';
import {rebuildListingIndex} from './rebuildListingIndex';
import {reinstateProvider, suspendProvider} from './suspension';

export const ADMIN_CALLABLES = {
  addCity,
  createDocumentUrl,
  decideIdentityDocument,
  decideLicense,
  decideProfileChange,
  listPendingApprovals,
  publishCatalog,
  rebuildListingIndex,
  reinstateProvider,
  suspendProvider,
};
