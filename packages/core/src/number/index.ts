export * from './cubicRoot';
export * from './integer';
export * from './rational';
export * from './real';
export * from './rounding';
export * from './surd';
