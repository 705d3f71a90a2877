// Only RichTextEditor may import values from this file. Another importer would add TipTap to the
// native bundle.
import { Extension, type ChainedCommands } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import StarterKit from '@tiptap/starter-kit';

/** Each key is the name of the TipTap mark or node that its command toggles. */
export const FORMAT_COMMANDS = {
  bold: (chain) => chain.toggleBold(),
  italic: (chain) => chain.toggleItalic(),
  heading: (chain) => chain.toggleHeading({ level: 2 }),
  bulletList: (chain) => chain.toggleBulletList(),
  orderedList: (chain) => chain.toggleOrderedList(),
  blockquote: (chain) => chain.toggleBlockquote(),
} satisfies Record<string, (chain: ChainedCommands) => ChainedCommands>;

export type TextFormat = keyof typeof FORMAT_COMMANDS;

/** The schema that `sanitizeHtml` reduces HTML to. */
export const journalSchemaKit = StarterKit.configure({
  heading: { levels: [2] },
  code: false,
  codeBlock: false,
  horizontalRule: false,
  link: false,
  strike: false,
  underline: false,
  // It appends a paragraph on focus, which would save an entry that was only read.
  trailingNode: false,
});

function countCharacters(doc: Node): number {
  return doc.textBetween(0, doc.content.size, '\n', '\n').length;
}

/**
 * Rejects a whole change that would pass `maxLength`, so a paste is never cut short unnoticed.
 * A document that is already longer can still be formatted and shortened.
 */
export function createLengthLimit(maxLength: number, onExceeded: () => void) {
  const plugin = new Plugin({
    filterTransaction({ docChanged, doc, before }) {
      if (!docChanged) return true;
      const length = countCharacters(doc);
      if (length <= maxLength || length <= countCharacters(before)) return true;
      onExceeded();
      return false;
    },
  });
  return Extension.create({ name: 'lengthLimit', addProseMirrorPlugins: () => [plugin] });
}
