// A photo or video that is broken, too large, or of a kind we cannot decode. Trying again won't help.

export class UnreadableMedia extends Error {
  name = 'UnreadableMedia'
}
