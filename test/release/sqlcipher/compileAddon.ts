import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const MODULES_DIRECTORY = path.resolve(import.meta.dirname, '../../../node_modules');
const PACKAGE_DIRECTORY = path.join(MODULES_DIRECTORY, '@op-engineering/op-sqlite');
const REACT_COMMON_DIRECTORY = path.join(MODULES_DIRECTORY, 'react-native/ReactCommon');

/** SQLCipher's sqlite3.h must precede the plain one in cpp/. */
const INCLUDE_DIRECTORIES = [
  `${PACKAGE_DIRECTORY}/cpp/sqlcipher`,
  `${PACKAGE_DIRECTORY}/cpp`,
  `${REACT_COMMON_DIRECTORY}/jsi`,
  `${REACT_COMMON_DIRECTORY}/callinvoker`,
  path.resolve(process.execPath, '../../include/node'),
];

/** The definitions of the CMake file and of the podspec for `"sqlcipher": true`. */
function readDefinitionFlags(): string[] {
  const definitions = (
    [
      ['android/CMakeLists.txt', /-DOP_SQLITE_USE_SQLCIPHER=1[^)]+/],
      ['op-sqlite.podspec', /OP_SQLITE_USE_SQLCIPHER=1[^"]+/],
      ['op-sqlite.podspec', /(?<=other_cflags = '\$\(inherited\) )[^']+/],
    ] as const
  ).flatMap(([filePath, pattern]) => {
    const match = pattern.exec(readFileSync(path.join(PACKAGE_DIRECTORY, filePath), 'utf8'));
    if (!match) throw new Error(`op-sqlite's ${filePath} does not match ${pattern}`);
    return match[0].trim().split(/\s+/);
  });
  return [...new Set(definitions.map(definition => definition.replace(/^(-D)?/, '-D')))];
}

/** Vitest's global setup. With SQLCIPHER_ADDON_PATH set, each test phone uses the addon. */
export default async function compileAddon(): Promise<() => void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'aftermark-sqlcipher-'));
  const flags = ['-O0', '-w', '-fPIC', '-fvisibility=hidden', ...readDefinitionFlags()];
  const runCompiler = (command: string, ...compilerArguments: string[]) =>
    promisify(execFile)(command, [...flags, ...compilerArguments], { cwd: outputDirectory });

  await Promise.all([
    runCompiler('cc', '-c', `${PACKAGE_DIRECTORY}/cpp/sqlcipher/sqlite3.c`),
    runCompiler(
      'c++',
      '-std=c++20',
      ...INCLUDE_DIRECTORIES.map(directory => `-I${directory}`),
      '-c',
      path.join(import.meta.dirname, 'addon.cpp'),
    ),
  ]);
  const linkFlags = process.platform === 'darwin' ? ['-undefined', 'dynamic_lookup'] : [];
  const addonPath = path.join(outputDirectory, 'addon.node');
  await runCompiler(
    'c++',
    '-shared',
    ...linkFlags,
    'addon.o',
    'sqlite3.o',
    '-lcrypto',
    '-o',
    addonPath,
  );

  process.env.SQLCIPHER_ADDON_PATH = addonPath;
  return () => rmSync(outputDirectory, { recursive: true, force: true });
}
