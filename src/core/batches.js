// Cuts a long list into lists that one request or one storage call can take.

export function inBatches (values, size) {
  const batches = []
  for (let start = 0; start < values.length; start += size) {
    batches.push(values.slice(start, start + size))
  }

  return batches
}
