const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The server's virtual environment and caches hold thousands of files that Metro need not watch.
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  /[\\/]\.(venv|mypy_cache|ruff_cache|hypothesis)([\\/].*)?$/,
];

module.exports = config;
