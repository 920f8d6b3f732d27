// Gives a Jest file the globals of a phone: React Native's own network and URL classes, and none of
// what Node has but Hermes may lack.

const MISSING = [
  [globalThis, ['Buffer', 'TextDecoder', 'structuredClone', 'crypto', 'ReadableStream']],
  [Intl, ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames']],
  [Array.prototype, ['toSorted']]
]

export function becomeHermes () {
  require('react-native/Libraries/Core/setUpXHR')

  for (const [owner, names] of MISSING) {
    for (const name of names) delete owner[name]
  }
}
