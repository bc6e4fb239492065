export * from './colors';
export * from './createStyles';
export * from './dayColors';
export * from './metrics';
export * from './typography';
export * from './useTheme';
