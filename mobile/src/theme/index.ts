export * from './AppThemeContext';
export * from './shapes';
export * from './themes';
export * from './tokens';
