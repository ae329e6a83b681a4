export function WorkingHoursScreen(): null {
  return null;
}
