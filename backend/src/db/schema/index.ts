export * from './evidence';
export * from './people';
export * from './requests';
export * from './templates';
