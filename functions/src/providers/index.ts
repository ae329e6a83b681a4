import {addLicense, deleteLicense} from './licenses';
import {
  addPortfolioItem,
  deletePortfolioItem,
  reorderPortfolio,
  updatePortfolioCaption,
} from './portfolio';
import {registerProvider} from './registerProvider';
import {submitIdentityDocument} from './submitIdentityDocument';
import {updateAvailability} from './updateAvailability';
import {updateProviderProfile} from './updateProviderProfile';
import {updateStatedDetails} from './updateStatedDetails';

export const PROVIDER_CALLABLES = {
  addLicense,
  addPortfolioItem,
  deleteLicense,
  deletePortfolioItem,
  registerProvider,
  reorderPortfolio,
  submitIdentityDocument,
  updateAvailability,
  updatePortfolioCaption,
  updateProviderProfile,
  updateStatedDetails,
};
