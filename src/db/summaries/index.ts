export * from './item-summary';
export * from './shave-summary';
