export * from './auth';
export * from './feed';
export * from './fields';
export * from './media';
export * from './records';
export * from './sync';
export * from './versions';
export * from './vocabulary';
