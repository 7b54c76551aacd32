export * from './app';
export * from './controls';
export * from './flows';
export * from './presentCodes';
export * from './identity';
