export function MyFollowUpsScreen(): null {
  return null;
}
