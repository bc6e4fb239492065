export * from './dates';
export * from './dayTitle';
export * from './durations';
export * from './fileName';
export * from './measures';
export * from './parsePosition';
export * from './position';
