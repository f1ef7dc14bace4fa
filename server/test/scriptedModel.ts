/** The model of a test that has no use for one: every call fails. */
export const absentModel = {
  complete: () => Promise.reject(new Error('No model in this test')),
};
