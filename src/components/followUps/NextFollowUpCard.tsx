export function NextFollowUpCard(): null {
  return null;
}
