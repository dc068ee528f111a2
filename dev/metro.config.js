const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { addPdfEndpoint } = tsx.require('./server/pdfEndpoint.ts', path.join(__dirname, 'metro.config.js'));

const config = getDefaultConfig(__dirname);
// The browser build of expo-sqlite is WebAssembly.
config.resolver.assetExts.push('wasm');
config.watchFolders = [path.dirname(__dirname)];
config.server.enhanceMiddleware = addPdfEndpoint;

module.exports = config;
