import path from 'node:path';
import { getDefaultConfig } from 'expo/metro-config.js';
import appConfig from './app.config.js';

const config = getDefaultConfig(import.meta.dirname);

config.watchFolders = [path.dirname(import.meta.dirname)];

// The web build inlines the app config, whose emulator ports differ between dev and test runs.
config.cacheVersion = JSON.stringify(appConfig);

export default config;
