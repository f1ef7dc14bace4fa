export function useReminderSchedule(): void {}
