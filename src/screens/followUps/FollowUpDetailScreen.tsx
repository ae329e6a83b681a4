export function FollowUpDetailScreen(): null {
  return null;
}
