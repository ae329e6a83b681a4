export function EditNameScreen(): null {
  return null;
}
