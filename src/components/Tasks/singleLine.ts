/** Replaces pasted line breaks with a space, for an input that wraps but holds one line. */
export function joinLines(text: string): string {
  return text.replace(/[\r\n]+/g, ' ');
}
