export function LicensesScreen(): null {
  return null;
}
