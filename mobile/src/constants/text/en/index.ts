// Each export is a group of keys: `common.back` is `back` in the export `common`.
export * from './core';
export * from './admin';
export * from './camera';
export * from './decisions';
export * from './notifications';
export * from './records';
