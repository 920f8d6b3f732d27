const { existsSync } = require('node:fs')
const { join } = require('node:path')

// On iOS, Crashlytics adds a build step that fails without the Firebase config file.
const hasFirebaseOnIos = existsSync(join(__dirname, 'ios/GoogleService-Info.plist'))

module.exports = {
  dependencies: hasFirebaseOnIos ? {} : { '@react-native-firebase/crashlytics': { platforms: { ios: null } } }
}
