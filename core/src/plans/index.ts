export * from './allowances';
export * from './offers';
export * from './prices';
export * from './schemas';
