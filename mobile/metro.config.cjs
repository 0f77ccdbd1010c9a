const { getDefaultConfig } = require('expo/metro-config');
const { parseBuildSettings } = require('./scripts/parseBuildSettings.cjs');

const config = getDefaultConfig(__dirname);

// Babel inlines the settings, so a changed value must invalidate the transform cache.
config.cacheVersion = JSON.stringify(parseBuildSettings(process.env));

module.exports = config;
