export * from './emptyStates';
export { Illustration } from './Illustration';
export * from './shapes';
