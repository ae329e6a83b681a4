import {addCity, publishCatalog} from './catalog';
import {createDocumentUrl} from './createDocumentUrl';
import {decideIdentityDocument, decideLicense, decideProfileChange} from './decisions';
import {deleteAccountByPhone} from './deleteAccountByPhone';
import {findProviders} from './findProviders';
import {getDemand} from './getDemand';
import {listPendingApprovals} from './listPendingApprovals';
import {rebuildListingIndex} from './rebuildListingIndex';
import {reinstateProvider, resumeSuspensions, suspendProvider} from './suspension';

export const ADMIN_CALLABLES = {
  addCity,
  createDocumentUrl,
  decideIdentityDocument,
  decideLicense,
  decideProfileChange,
  deleteAccountByPhone,
  findProviders,
  getDemand,
  listPendingApprovals,
  publishCatalog,
  rebuildListingIndex,
  reinstateProvider,
  suspendProvider,
};

export const ADMIN_TASKS = {
  resumeSuspensions: {schedule: 'every 1 minutes', run: resumeSuspensions},
};
