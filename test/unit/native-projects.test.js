// Where JavaScript meets android/ and ios/: the root component, our own modules and the libraries.

import { execFileSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { test } from 'node:test'

import { expect } from 'expect'

import { filesIn, KOTLIN, read } from '#test/native/support/project-files.js'

const matchesIn = (path, pattern) => [...read(path).matchAll(pattern)].map(([, match]) => match)

function methodsIn (path, patterns) {
  const [module] = matchesIn(path, patterns.module)

  return matchesIn(path, patterns.method).map((method) => `${module}.${method}`)
}

function kotlinMethods () {
  const patterns = { module: /NAME = "(\w+)"/g, method: /@ReactMethod\s+fun (\w+)/g }
  const offered = matchesIn(`${KOTLIN}/KhizanaPackage.kt`, /NAME -> (\w+)/g)

  return offered.flatMap((name) => methodsIn(`${KOTLIN}/${name}.kt`, patterns))
}

function objectiveCMethods () {
  const patterns = { module: /@implementation (\w+)/g, method: /RCT_EXPORT_METHOD\((\w+)/g }

  return filesIn('ios/Khizana', /\.m$/).flatMap((path) => methodsIn(path, patterns))
}

test('both platforms start the component that index.js registers', () => {
  const { name } = JSON.parse(read('app.json'))

  expect(read(`${KOTLIN}/MainActivity.kt`)).toContain(`String = "${name}"`)
  expect(read('ios/Khizana/AppDelegate.swift')).toContain(`withModuleName: "${name}"`)
})

test('our native modules offer exactly the methods that the adapters call', () => {
  const called = filesIn('src/device', /\.js$/).flatMap((path) => matchesIn(path, /NativeModules\.(\w+\.\w+)/g))

  expect(new Set([...kotlinMethods(), ...objectiveCMethods()])).toEqual(new Set(called))
})

test('every native library autolinks on both platforms', () => {
  const { dependencies: linked } = JSON.parse(execFileSync('node_modules/.bin/react-native', ['config']))
  const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
    .filter((name) => existsSync(`node_modules/${name}/android`))
  const unlinkedOn = (platform) => libraries.filter((name) => !linked[name]?.platforms[platform])
  const hasFirebase = existsSync('ios/GoogleService-Info.plist')

  expect(unlinkedOn('android')).toEqual([])
  expect(unlinkedOn('ios')).toEqual(hasFirebase ? [] : ['@react-native-firebase/crashlytics'])
})
