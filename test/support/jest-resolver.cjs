// Jest takes one resolver, and React Native and Reanimated each need their own.

const resolveReactNative = require('@react-native/jest-preset/jest/resolver.js')
const resolveReanimated = require('react-native-reanimated/jest/resolver.js')

module.exports = (request, options) => resolveReanimated(request, {
  ...options,
  defaultResolver: (path, { extensions }) => resolveReactNative(path, { ...options, extensions })
})
