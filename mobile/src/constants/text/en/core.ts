export * from './common';
export * from './errors';
export * from './panel';
export * from './queue';
export * from './receiving';
export * from './session';
export * from './vocabulary';
