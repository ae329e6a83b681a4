export function SupportTabScreen(): null {
  return null;
}
