export * from './askAi';
export * from './flashcards';
export * from './suggestions';
export * from './termSearch';
