export * from './conversations';
export * from './limits';
export * from './messageOrder';
export * from './posts';
export * from './safety';
