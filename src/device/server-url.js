// Checks the app's one setting, `serverUrl` in app.json.

// iOS lets plain HTTP through to local and numeric addresses, so a release build refuses it here.
export function checkedServerUrl ({ serverUrl, isRelease }) {
  const url = serverUrl.trim().replace(/\/+$/, '')
  const schemes = isRelease ? ['https://'] : ['https://', 'http://']

  if (!schemes.some((scheme) => url.startsWith(scheme))) {
    throw new Error(`serverUrl in app.json must start with ${schemes.join(' or ')}`)
  }

  return url
}
