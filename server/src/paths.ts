import { createRequire } from 'node:module';
import path from 'node:path';

// This module and the production bundle (dist/main.js) are both one level below the package root.
const PACKAGE_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** Holds the entry points: src/, or dist/ in a build. */
export const ENTRY_DIRECTORY = import.meta.dirname;
export const MIGRATIONS_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'migrations');
export const VIEWS_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'views');
export const DASHBOARD_BUILD_DIRECTORY = path.resolve(PACKAGE_DIRECTORY, '../dashboard/dist');

export function resolvePackageFile(specifier: string): string {
  return createRequire(import.meta.url).resolve(specifier);
}
