// Each export is a group of keys: `common.back` is `back` in the export `common`.
export * from './core';
