export * from './format-post';
export * from './post-formats';
export * from './shared-shave';
