export * from './metrics';
export * from './palette';
export * from './paletteContext';
export * from './textStyles';
