const MAX_HEADING_LENGTH = 60;
const FINAL_PUNCTUATION_PATTERN = /[.,:;!?…]["'”’)]*$/;

interface ManualSection {
  /** Null for text that precedes the first heading. */
  heading: string | null;
  paragraphs: string[];
}

function isHeading(block: string): boolean {
  return (
    block.length <= MAX_HEADING_LENGTH &&
    !block.includes('\n') &&
    !FINAL_PUNCTUATION_PATTERN.test(block)
  );
}

/**
 * Splits plain text at blank lines. A short single line without final punctuation is a heading,
 * unless it ends the text. Line breaks within a paragraph are kept, for lists.
 */
export function parseManual(text: string): ManualSection[] {
  const blocks = text
    .replace(/\r\n?/g, '\n')
    .split(/\n\s*\n/)
    .map((block) => block.trim())
    .filter(Boolean);

  const sections: ManualSection[] = [];
  blocks.forEach((block, index) => {
    const section = sections.at(-1);
    if (isHeading(block) && index < blocks.length - 1) {
      sections.push({ heading: block, paragraphs: [] });
    } else if (section) section.paragraphs.push(block);
    else sections.push({ heading: null, paragraphs: [block] });
  });
  return sections;
}
