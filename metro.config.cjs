const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push("woff2");

// The web build inlines the app config, so a cached transform would keep another server's address.
if (process.env.SERVER_URL) config.cacheVersion = process.env.SERVER_URL;

module.exports = config;
