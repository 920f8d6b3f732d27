// What can be checked of ios/ with no SDK: it parses, and names only what exists.

import { basename, dirname, join } from 'node:path'
import { test } from 'node:test'

import { expect } from 'expect'
import { parse as parsePlist } from 'plist'
import xcode from 'xcode'

import { filesIn, missing, read, readXml } from '#test/native/support/project-files.js'

const ICON_FONTS = 'node_modules/@react-native-vector-icons/material-design-icons/fonts'

function xcodeObjects () {
  const sections = xcode.project('ios/Khizana.xcodeproj/project.pbxproj').parseSync().hash.project.objects

  return Object.assign({}, ...Object.values(sections))
}

test('every XML file parses', () => {
  const paths = filesIn('ios/Khizana', /\.(plist|xcprivacy|storyboard)$/)

  for (const path of paths) expect(() => readXml(path)).not.toThrow()
})

test('every file of ours that the Xcode project names exists', () => {
  const paths = Object.values(xcodeObjects())
    .filter(({ isa, sourceTree }) => isa === 'PBXFileReference' && sourceTree === '"<group>"')
    .map(({ path }) => join('ios', path.replaceAll('"', '')))
    .filter((path) => !path.includes('Pods-'))

  expect(paths).toContain('ios/Khizana/ScreenPrivacy.m')
  expect(missing(paths)).toEqual([])
})

test('every script of ours that a build phase runs exists', () => {
  const named = read('ios/Khizana.xcodeproj/project.pbxproj').match(/\$SRCROOT\/[\w-]+\.sh/g)

  expect(missing(named.map((path) => path.replace('$SRCROOT', 'ios')))).toEqual([])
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

test('the launch screen that Info.plist names exists, and is what covers the app', () => {
  const { UILaunchStoryboardName: name } = parsePlist(read('ios/Khizana/Info.plist'))

  expect(missing([`ios/Khizana/${name}.storyboard`])).toEqual([])
  expect(read('ios/Khizana/ScreenPrivacy.m')).toContain(`storyboardWithName:@"${name}"`)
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
