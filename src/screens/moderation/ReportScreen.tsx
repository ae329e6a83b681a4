export function ReportScreen(): null {
  return null;
}
