export * from './entries';
export * from './schemas';
export * from './search';
export * from './sectionMatching';
export * from './weights';
