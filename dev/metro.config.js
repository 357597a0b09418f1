const { availableParallelism } = require('node:os');

const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [rootConfig.projectRoot];
// The default leaves one core idle, which is half of a 2-core machine.
config.maxWorkers = availableParallelism();
config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;

module.exports = config;
