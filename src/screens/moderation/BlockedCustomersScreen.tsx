export function BlockedCustomersScreen(): null {
  return null;
}
