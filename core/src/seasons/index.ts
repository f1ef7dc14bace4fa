export * from './calendar';
export * from './elo';
export * from './schemas';
export * from './standings';
