export * from './attemptSchemas';
export * from './review';
export * from './streak';
