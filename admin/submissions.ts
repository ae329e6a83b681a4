import {summarizeRatings, type PendingApproval, type ProviderHistory} from '@havali/domain';
import type {CommandContext} from './commandContext';
import {formatTimestamp} from './format';

export const CALLABLE_NAME_BY_KIND = {
  identity: 'decideIdentityDocument',
  license: 'decideLicense',
  profileChange: 'decideProfileChange',
} as const;

export function describeApproval(approval: PendingApproval): string {
  switch (approval.kind) {
    case 'identity':
      return `contactPhone: ${approval.provider.contactPhone}`;
    case 'license':
      return `type: ${approval.type}, title: ${approval.title}`;
    case 'profileChange':
      return Object.entries(approval.fields)
        .map(([name, value]) => `new ${name}: ${value}`)
        .join(', ');
  }
}

export function describeHistory(history: ProviderHistory): string {
  const {ratingAvg, reviewCount} = summarizeRatings(history.ratingCounts);
  return [
    `deleted ${formatTimestamp(history.deletedAt)}`,
    `reports: ${history.reportCount}`,
    ...(reviewCount > 0 ? [`rating: ${ratingAvg.toFixed(1)} (${reviewCount})`] : []),
    ...(history.suspensionReason ? [`SUSPENDED: ${history.suspensionReason}`] : []),
  ].join(', ');
}

export async function createImageUrls(
  {context, runCallable}: CommandContext,
  approval: PendingApproval,
): Promise<{IMAGE: string; URL: string | null}[]> {
  const isProfileChange = approval.kind === 'profileChange';
  const id = isProfileChange ? approval.identityDocumentId : approval.id;
  const kind = isProfileChange ? 'identity' : approval.kind;
  const rows = [
    {IMAGE: kind, URL: id && (await runCallable('createDocumentUrl', {kind, id})).url},
    {IMAGE: 'photo', URL: await context.objectStorage.createSignedUrl(approval.provider.photoKey)},
  ];
  if (isProfileChange && approval.fields.photoKey) {
    rows.push({
      IMAGE: 'new photo',
      URL: await context.objectStorage.createSignedUrl(approval.fields.photoKey),
    });
  }
  return rows;
}
