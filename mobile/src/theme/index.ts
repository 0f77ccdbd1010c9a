export * from './AppThemeContext';
export * from './themes';
export * from './tokens';
