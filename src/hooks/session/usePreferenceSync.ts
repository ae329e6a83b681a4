export function usePreferenceSync(): void {}
