export * from './emptyStates';
export * from './identity';
export { Illustration } from './Illustration';
export * from './shapes';
