// The private documents that must agree with a provider's profile.
import type {
  ApprovalStatus,
  IdentityDocument,
  License,
  ProviderProfile,
  ProviderStatus,
} from '@havali/domain';
import {createIdentityKey, createLicenseKey} from '../sampleImages/sampleKeys';

const IDENTITY_STATUSES: Record<ProviderStatus, ApprovalStatus> = {
  PendingVerification: 'Pending',
  Verified: 'Approved',
  Rejected: 'Rejected',
  Suspended: 'Approved',
};

export function createIdentityDocument(provider: ProviderProfile): IdentityDocument {
  return {
    id: `${provider.id}-identity`,
    providerId: provider.id,
    userId: provider.userId,
    fileKey: createIdentityKey(provider.photoKey),
    status: IDENTITY_STATUSES[provider.status],
    rejectReason: provider.status === 'Rejected' ? provider.statusReason : null,
    createdAt: provider.createdAt,
  };
}

export function createLicenses(provider: ProviderProfile): License[] {
  return provider.licenses.map((summary, index) => ({
    ...summary,
    providerId: provider.id,
    userId: provider.userId,
    fileKey: createLicenseKey(provider.photoKey, index),
    rejectReason: null,
    createdAt: provider.createdAt + index,
  }));
}
