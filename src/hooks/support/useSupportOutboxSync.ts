export function useSupportOutboxSync(): void {}
