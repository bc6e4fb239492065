export * from './antimeridian';
export * from './coordinate';
export * from './fitCamera';
export * from './greatCircle';
export * from './mercator';
export * from './plane';
