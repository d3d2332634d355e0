export * from './blades';
export * from './items';
export * from './shaves';
export * from './sync';
