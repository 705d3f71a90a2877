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

/* A covered screen keeps its layout on a phone. Without one, a virtualised list renders every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
