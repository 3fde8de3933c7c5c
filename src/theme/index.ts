export * from './fonts';
export * from './haptics';
export * from './navigation';
export * from './tokens';
export * from './typography';
export * from './useIsCompact';
