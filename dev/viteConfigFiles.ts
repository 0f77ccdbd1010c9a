import path from 'node:path';

export const VITE_CONFIG_FILES = {
  phone: path.resolve(import.meta.dirname, 'vite.config.ts'),
  dashboard: path.resolve(import.meta.dirname, '../dashboard/vite.config.ts'),
};
