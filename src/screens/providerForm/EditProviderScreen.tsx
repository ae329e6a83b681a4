export function EditProviderScreen(): null {
  return null;
}
