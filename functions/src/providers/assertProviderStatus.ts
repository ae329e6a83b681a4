import {AppError, type ProviderProfile, type ProviderStatus} from '@havali/domain';

export function assertProviderStatus(
  {status}: ProviderProfile,
  allowedStatuses: ProviderStatus[],
): void {
  if (!allowedStatuses.includes(status)) {
    throw new AppError(
      'invalidState',
      `Provider status must be ${allowedStatuses.join(' or ')}; it is ${status}`,
    );
  }
}
