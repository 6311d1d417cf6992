/** The first half of a character that a text field's length limit has cut. The API rejects it. */
const UNPAIRED_SURROGATE = /[\uD800-\uDBFF](?![\uDC00-\uDFFF])/g;

/** Replaces each run of white space and control characters with one space, and trims. */
export function normalizeLine(text: string): string {
  return text
    .replace(UNPAIRED_SURROGATE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}
