export function useLiveMessages(): void {}
