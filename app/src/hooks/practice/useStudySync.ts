export function useStudySync(): void {}
