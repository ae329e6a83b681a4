import {addLicense, deleteLicense} from './licenses';
import {
  addPortfolioItem,
  deletePortfolioItem,
  reorderPortfolio,
  updatePortfolioCaption,
} from './portfolio';
import {registerProvider} from './registerProvider';
import {submitIdentityDocument} from './submitIdentityDocument';
import {setProviderAway, updateAvailability} from './updateAvailability';
import {updateProviderProfile} from './updateProviderProfile';
import {updateStatedDetails} from './updateStatedDetails';
import {withdrawProfileChange} from './withdrawProfileChange';

export const PROVIDER_CALLABLES = {
  addLicense,
  addPortfolioItem,
  deleteLicense,
  deletePortfolioItem,
  registerProvider,
  reorderPortfolio,
  setProviderAway,
  submitIdentityDocument,
  updateAvailability,
  updatePortfolioCaption,
  updateProviderProfile,
  updateStatedDetails,
  withdrawProfileChange,
};
