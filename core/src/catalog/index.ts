export * from './schemas';
export * from './weights';
