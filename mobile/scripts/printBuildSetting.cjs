// Usage: node printBuildSetting.cjs development|production NAME
// Gradle and Xcode read a setting through this script, so they get the same value as the bundler.
const path = require('node:path');
const { loadProjectEnv } = require('@expo/env');

const [mode, name] = process.argv.slice(2);
loadProjectEnv(path.dirname(__dirname), { mode, silent: true });
process.stdout.write(process.env[name] ?? '');
