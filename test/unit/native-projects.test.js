// What can be checked of android/ and ios/ with no SDK: they parse, name only files that exist,
// and link every native library.

import { execFileSync } from 'node:child_process'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { basename, dirname, join } from 'node:path'
import { test } from 'node:test'

import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom'
import { expect } from 'expect'
import { parse as parsePlist } from 'plist'
import xcode from 'xcode'

const ANDROID = 'android/app/src/main'
const ICON_FONTS = 'node_modules/@react-native-vector-icons/material-design-icons/fonts'

const read = (path) => readFileSync(path, 'utf8')
const readXml = (path) => new DOMParser({ onError: onWarningStopParsing }).parseFromString(read(path), 'text/xml')
const missing = (paths) => paths.filter((path) => !existsSync(path))

function filesIn (folder, ending) {
  const names = readdirSync(folder, { recursive: true }).filter((name) => ending.test(name))

  return names.map((name) => join(folder, name))
}

function resourcesDefinedBy (path) {
  const [kind] = basename(dirname(path)).split('-')
  if (kind !== 'values') return [`@${kind}/${basename(path, '.xml')}`]

  const entries = [...readXml(path).documentElement.childNodes].filter((node) => node.tagName)

  return entries.map((entry) => `@${entry.tagName}/${entry.getAttribute('name')}`)
}

function xcodeObjects () {
  const sections = xcode.project('ios/Khizana.xcodeproj/project.pbxproj').parseSync().hash.project.objects

  return Object.assign({}, ...Object.values(sections))
}

test('every XML file of the native projects parses', () => {
  const paths = [...filesIn(ANDROID, /\.xml$/), ...filesIn('ios/Khizana', /\.(plist|xcprivacy|storyboard)$/)]

  for (const path of paths) expect(() => readXml(path)).not.toThrow()
})

test('every Android resource that is named is defined', () => {
  const defined = filesIn(`${ANDROID}/res`, /\.xml$/).flatMap(resourcesDefinedBy)
  const named = filesIn(ANDROID, /\.xml$/).flatMap((path) => read(path).match(/@[a-z]+\/\w+/g) ?? [])

  expect(defined).toEqual(expect.arrayContaining([...named, '@drawable/ic_notification']))
})

test('the classes that the manifest names exist', () => {
  const manifest = readXml(`${ANDROID}/AndroidManifest.xml`)
  const classOf = (tag) => manifest.getElementsByTagName(tag)[0].getAttribute('android:name').slice(1)

  const sources = ['application', 'activity'].map((tag) => `${ANDROID}/java/app/khizana/${classOf(tag)}.kt`)

  expect(missing(sources)).toEqual([])
})

test("Android's GIF support has the version of React Native's Fresco", () => {
  const [, version] = read('node_modules/react-native/gradle/libs.versions.toml').match(/^fresco = "(.+)"/m)

  expect(read('android/app/build.gradle')).toContain(`animated-gif:${version}`)
})

test('every file of ours that the Xcode project names exists', () => {
  const paths = Object.values(xcodeObjects())
    .filter(({ isa, sourceTree }) => isa === 'PBXFileReference' && sourceTree === '"<group>"')
    .map(({ path }) => join('ios', path.replaceAll('"', '')))
    .filter((path) => !path.includes('Pods-'))

  expect(paths).toContain('ios/Khizana/ScreenPrivacy.m')
  expect(missing(paths)).toEqual([])
})

test('the Xcode project compiles every source file in its folder', () => {
  const [{ files }] = Object.values(xcodeObjects()).filter(({ isa }) => isa === 'PBXSourcesBuildPhase')
  const sources = filesIn('ios/Khizana', /\.(m|swift)$/).map((path) => `${basename(path)} in Sources`)

  expect(files.map(({ comment }) => comment).sort()).toEqual(sources.sort())
})

test('Info.plist names a scene delegate that exists', () => {
  const { UISceneConfigurations } = parsePlist(read('ios/Khizana/Info.plist')).UIApplicationSceneManifest
  const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication

  expect(missing([`ios/Khizana/${UISceneDelegateClassName.split('.').pop()}.swift`])).toEqual([])
})

test('every object that the Xcode project refers to is defined', () => {
  const objects = xcodeObjects()

  expect(Object.keys(objects)).toEqual(expect.arrayContaining(JSON.stringify(objects).match(/[0-9A-F]{24}/g)))
})

test('every picture that the asset catalogue names exists', () => {
  const pictures = filesIn('ios/Khizana/Images.xcassets', /set\/Contents\.json$/)
    .flatMap((path) => JSON.parse(read(path)).images.map(({ filename }) => join(dirname(path), filename)))

  expect(pictures).not.toEqual([])
  expect(missing(pictures)).toEqual([])
})

test('Info.plist lists exactly the fonts that are bundled', () => {
  const fonts = [...filesIn('assets/fonts', /\.ttf$/), ...filesIn(ICON_FONTS, /\.ttf$/)]

  expect(parsePlist(read('ios/Khizana/Info.plist')).UIAppFonts).toEqual(fonts.map((path) => basename(path)))
})

test('both platforms start the component that index.js registers', () => {
  const { name } = JSON.parse(read('app.json'))

  expect(read(`${ANDROID}/java/app/khizana/MainActivity.kt`)).toContain(`String = "${name}"`)
  expect(read('ios/Khizana/AppDelegate.swift')).toContain(`withModuleName: "${name}"`)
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
