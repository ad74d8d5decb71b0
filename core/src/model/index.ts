export * from './load';
export * from './vehicle';
