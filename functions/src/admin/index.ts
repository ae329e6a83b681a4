import {addCity, publishCatalog} from './catalog';
import {createDocumentUrl} from './createDocumentUrl';
import {decideIdentityDocument, decideLicense, decideProfileChange} from './decisions';
import {findProviders} from './findProviders';
import {listPendingApprovals} from './listPendingApprovals';
import {rebuildListingIndex} from './rebuildListingIndex';
import {reinstateProvider, suspendProvider} from './suspension';

export const ADMIN_CALLABLES = {
  addCity,
  createDocumentUrl,
  decideIdentityDocument,
  decideLicense,
  decideProfileChange,
  findProviders,
  listPendingApprovals,
  publishCatalog,
  rebuildListingIndex,
  reinstateProvider,
  suspendProvider,
};
