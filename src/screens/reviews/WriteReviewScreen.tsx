export function WriteReviewScreen(): null {
  return null;
}
