export function useFollowUpSync(): void {}
