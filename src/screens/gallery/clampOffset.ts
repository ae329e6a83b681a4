/** Limits `offset` so that content of `viewportLength` times `scale` still covers the viewport. */
export function clampOffset(offset: number, scale: number, viewportLength: number): number {
  'worklet';
  const maxOffset = ((scale - 1) * viewportLength) / 2;
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}
