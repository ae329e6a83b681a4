export function DashboardScreen(): null {
  return null;
}
