import { Parser } from 'htmlparser2';

const BLOCK_TAGS = ['p', 'div', 'ul', 'ol', 'li', 'blockquote', 'h1', 'h2', 'h3'];
const INLINE_TAGS = ['br', 'b', 'strong', 'i', 'em', 'u', 's', 'strike', 'span', 'font', 'a'];
const TAG_NAME = [...BLOCK_TAGS, ...INLINE_TAGS].join('|');
const ATTRIBUTE = `\\s+[\\w-]+=(?:"[^"<>]*"|'[^'<>]*')`;

// A note mixes markup with unescaped text such as "<sigh>" or "this&not that", which an HTML
// parser would consume.
const LITERAL_LESS_THAN = new RegExp(`<(?!/?(?:${TAG_NAME})(?:${ATTRIBUTE})*\\s*/?>)`, 'gi');
const LITERAL_AMPERSAND = /&(?!#?\w{1,32};)/g;

/** Converts a Daylio note to plain text. Line breaks and list items are kept. */
export function convertNoteToPlainText(note: string): string {
  if (!/[<&]/.test(note)) return note;

  const chunks: string[] = [];
  const endLine = () => {
    if (!chunks.at(-1)?.endsWith('\n')) chunks.push('\n');
  };
  const parser = new Parser({
    ontext: (text) => chunks.push(text),
    onopentagname: (name) => {
      if (BLOCK_TAGS.includes(name)) endLine();
      if (name === 'br') chunks.push('\n');
      if (name === 'li') chunks.push('• ');
    },
    onclosetag: (name) => {
      if (BLOCK_TAGS.includes(name)) endLine();
    },
  });
  parser.end(note.replace(LITERAL_AMPERSAND, '&amp;').replace(LITERAL_LESS_THAN, '&lt;'));
  return chunks.join('').trim();
}
