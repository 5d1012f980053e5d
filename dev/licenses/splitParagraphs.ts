const HORIZONTAL_RULE = /^[-=]{3,}\s*$/gm;
const OFL_HEADING = /^(PREAMBLE|DEFINITIONS|PERMISSION & CONDITIONS|TERMINATION|DISCLAIMER)$/gm;
// A blank line, or the line break before a list item or a copyright notice.
const PARAGRAPH_BREAK = /\n\s*\n|\n(?= *(?:\* |Copyright [(©\d]))/;

/** Removes the fixed-width line wrapping of `text`, so that it can wrap at any screen width. */
export function splitParagraphs(text: string): string[] {
  return text
    .replace(HORIZONTAL_RULE, '')
    .replace(OFL_HEADING, '$&\n')
    .split(PARAGRAPH_BREAK)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}
