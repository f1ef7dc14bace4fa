export * from './removal';
export * from './schemas';
