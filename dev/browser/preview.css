/* Phones draw neither a focus ring around a text field nor a permanent scroll bar. */
input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A multi-line field grows with its text on a phone. */
textarea {
  field-sizing: content;
}
