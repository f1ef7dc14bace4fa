export * from './conversations';
export * from './limits';
export * from './messageOrder';
export * from './paging';
export * from './posts';
export * from './safety';
