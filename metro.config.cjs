const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The preview and the dev server write here while Metro runs, and its watcher crashes on a
  // folder that vanishes.
  resolver: { blockList: /(^|[/\\])\.(vite|vite-temp|data)([/\\]|$)/ }
})
