export function FollowUpFormScreen(): null {
  return null;
}
