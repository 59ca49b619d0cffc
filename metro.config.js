const path = require("node:path");
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

const ignoredDirectories = ["server", "build", "test-results"];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: ignoredDirectories.map(
      (name) =>
        new RegExp(`^${RegExp.escape(path.join(__dirname, name, path.sep))}`),
    ),
  },
});
