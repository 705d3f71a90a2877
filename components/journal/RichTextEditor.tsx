'use dom';

import './richTextEditor.css';

import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { Lora_700Bold } from '@expo-google-fonts/lora/700Bold';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { EditorContent, useEditor, useEditorState } from '@tiptap/react';
import { useFonts } from 'expo-font';
import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useState, type CSSProperties, type Ref } from 'react';

import type { Colors } from '~/constants/theme';
import { sanitizeHtml } from '~/domain/htmlSanitizer';

import {
  createLengthLimit,
  FORMAT_COMMANDS,
  journalSchemaKit,
  type TextFormat,
} from './editorExtensions';

// The web view cannot use the app's fonts. These files are exported with its page.
const FONT_ASSETS = { Lora_400Regular, Lora_400Regular_Italic, Lora_700Bold, Poppins_500Medium };
const CARET_MARGIN = 24;

/** On a phone, the methods are undefined until the page has loaded. */
export interface RichTextEditorHandle {
  toggleFormat?(format: TextFormat): void;
  /** Replaces the content without calling `onChange`, and moves the caret below the first block. */
  showPrompts?(html: string): void;
}

/**
 * No prop may hold the user's text. react-native-webview embeds the initial props in a template
 * literal without escaping, where a quote or backtick breaks the page and `${}` runs as code.
 */
export interface RichTextEditorProps {
  ref: Ref<RichTextEditorHandle>;
  dom: DOMProps;
  label: string;
  placeholder: string;
  colors: Colors;
  fontSize: number;
  maxLength: number;
  /** Called on each page load, including the reload after the system ends the web process. */
  loadHtml(): Promise<string>;
  onChange(html: string): void;
  onFormatsChange(activeFormats: string[]): void;
  onLengthExceeded(): void;
}

function LoadedEditor({
  ref,
  initialHtml,
  colors,
  ...props
}: RichTextEditorProps & { initialHtml: string }) {
  const [options] = useState(() => ({
    content: sanitizeHtml(initialHtml),
    parseOptions: { preserveWhitespace: true },
    extensions: [journalSchemaKit, createLengthLimit(props.maxLength, props.onLengthExceeded)],
    editorProps: {
      attributes: { 'aria-label': props.label, 'aria-multiline': 'true' },
      transformPastedHTML: sanitizeHtml,
      scrollMargin: CARET_MARGIN,
      scrollThreshold: CARET_MARGIN,
    },
  }));
  const editor = useEditor({
    ...options,
    onUpdate: (event) => props.onChange(event.editor.getHTML()),
  });
  const activeFormats = useEditorState({
    editor,
    selector: (state) =>
      Object.keys(FORMAT_COMMANDS).filter((format) => state.editor.isActive(format)),
  });

  const reportFormats = useEffectEvent(props.onFormatsChange);
  useEffect(() => void reportFormats(activeFormats), [activeFormats]);

  useEffect(() => {
    // The page shrinks when the keyboard opens.
    const scrollCaretIntoView = () => editor.isFocused && editor.commands.scrollIntoView();
    window.addEventListener('resize', scrollCaretIntoView);
    return () => window.removeEventListener('resize', scrollCaretIntoView);
  }, [editor]);

  useDOMImperativeHandle<DOMImperativeFactory>(
    ref as Ref<DOMImperativeFactory>,
    () => ({
      toggleFormat: (format) => FORMAT_COMMANDS[format as TextFormat](editor.chain().focus()).run(),
      showPrompts(html) {
        editor.commands.setContent(sanitizeHtml(String(html)), { emitUpdate: false });
        // Chromium types at the start unless the caret first leaves the reused empty paragraph.
        editor.view.focus();
        editor.commands.focus(editor.state.doc.child(0).nodeSize + 1);
      },
    }),
    [editor],
  );

  const style = {
    fontSize: props.fontSize,
    '--editor-text': colors.text,
    '--editor-muted': colors.textMuted,
    '--editor-outline': colors.outline,
    '--editor-accent': colors.accent,
    '--editor-placeholder': JSON.stringify(props.placeholder),
  };
  return (
    <EditorContent editor={editor} className="rich-text-editor" style={style as CSSProperties} />
  );
}

export default function RichTextEditor(props: RichTextEditorProps) {
  const [initialHtml, setInitialHtml] = useState<string>();
  useFonts(FONT_ASSETS);

  const loadHtml = useEffectEvent(props.loadHtml);
  useEffect(() => void loadHtml().then(setInitialHtml), []);

  return initialHtml === undefined ? null : <LoadedEditor {...props} initialHtml={initialHtml} />;
}
