// Answers with a long piece of JSON. Given a string, Node measures it twice before it encodes it,
// and with Arabic in it those passes take a quarter of a long page's time.

const encoder = new TextEncoder()

export function longJson (context, value) {
  return context.body(encoder.encode(JSON.stringify(value)), 200, { 'Content-Type': 'application/json' })
}
