/* RichTextEditor sets the font size and the custom properties, and loads the font families. */
.rich-text-editor {
  position: absolute;
  inset: 0;
  overflow-y: auto;
  color: var(--editor-text);
  caret-color: var(--editor-accent);
  font-family: Lora_400Regular, serif;
  line-height: 1.6;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

.rich-text-editor .tiptap {
  box-sizing: border-box;
  min-height: 100%;
  padding: 16px 20px 32px;
  outline: none;
}

.rich-text-editor .tiptap > p:only-child:has(> br:only-child)::before {
  content: var(--editor-placeholder);
  float: left;
  height: 0;
  color: var(--editor-muted);
  pointer-events: none;
}

.rich-text-editor p {
  margin: 0 0 0.6em;
}

.rich-text-editor h2 {
  margin: 1em 0 0.3em;
  color: var(--editor-accent);
  font:
    1em/1.45 Poppins_500Medium,
    sans-serif;
}

.rich-text-editor h2:first-child {
  margin-top: 0;
}

/* Marks where to answer a prompt. */
.rich-text-editor h2 + p:has(> br:only-child) {
  border-bottom: 1px dashed var(--editor-outline);
}

.rich-text-editor p strong {
  font-family: Lora_700Bold, serif;
  font-synthesis: style;
}

.rich-text-editor p > em {
  font-family: Lora_400Regular_Italic, serif;
  font-synthesis: none;
}

.rich-text-editor :is(ul, ol) {
  margin: 0 0 0.6em;
  padding-left: 1.5em;
  list-style: revert;
}

.rich-text-editor li p {
  margin-bottom: 0.2em;
}

.rich-text-editor li::marker {
  color: var(--editor-accent);
}

.rich-text-editor blockquote {
  margin: 0 0 0.6em;
  padding-left: 0.9em;
  border-left: 3px solid var(--editor-accent);
  color: var(--editor-muted);
}
