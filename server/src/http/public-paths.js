// The only addresses that answer without a token. The socket at /events takes its token as its
// first message.

const PATHS = new Set(['/health', '/openapi.json', '/auth/code', '/auth/signin', '/events'])
const PREFIXES = ['/p/', '/s/']

export function isPublicPath (path) {
  return PATHS.has(path) || PREFIXES.some((prefix) => path.startsWith(prefix))
}
