module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Paper's plugin leaves out the components that we do not use. The worklets plugin must be last.
  plugins: ['react-native-paper/babel', 'react-native-worklets/plugin']
}
