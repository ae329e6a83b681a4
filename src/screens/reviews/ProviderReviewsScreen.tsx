export function ProviderReviewsScreen(): null {
  return null;
}
