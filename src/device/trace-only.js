// What of an error may leave the phone. Its message may name a file, a person or an address, so
// only its kind, its code and its stack frames are kept.

const FRAME = /^\s+at /

export function traceOnly (error) {
  if (!(error instanceof Error)) return new Error('A value that is not an error was thrown')

  const trace = new Error([error.name, error.code].filter(Boolean).join(' '))
  const lines = String(error.stack).replace(error.message, '').split('\n')
  trace.stack = [trace.message, ...lines.filter((line) => FRAME.test(line))].join('\n')

  return trace
}
