// Screen tests. Acceptance and native tests run once for each platform, the others as Android.

const { availableParallelism } = require('node:os')

// Each worker runs a server, and PostgreSQL takes 100 connections by default.
const MAX_WORKERS = 4

// Packages that ship modules or JSX for Metro to compile.
const UNCOMPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@dr.pogodin',
  '@notifee',
  '@reduxjs',
  '@shopify',
  'immer',
  'make-plural',
  'react-redux',
  'react-router-native'
]

function project ({ platform, folders }) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: '<rootDir>/test/support/jest-resolver.cjs',
    testMatch: folders.map((folder) => `<rootDir>/test/${folder}/*.test.jsx`),
    // Jest cannot run import(), by which the app loads its heavy parts late.
    transform: { '\\.jsx?$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }] },
    transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.js']
  }
}

module.exports = {
  testTimeout: 90000,
  maxWorkers: Math.min(availableParallelism(), MAX_WORKERS),
  projects: [
    project({ platform: 'android', folders: ['acceptance', 'native', 'app'] }),
    project({ platform: 'ios', folders: ['acceptance', 'native'] })
  ]
}
