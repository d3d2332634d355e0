export * from './fields';
export * from './records';
export * from './versions';
export * from './vocabulary';
