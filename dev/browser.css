/* Browser defaults that a phone does not have. */
:root {
  color-scheme: dark;
  background: #07100c;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
  caret-color: #5cf2a6;
}

/* A phone takes the glyphs that VT323 lacks from its sans-serif font; a browser would use a serif. */
:root .font-display {
  font-family: VT323_400Regular, sans-serif;
}

/* Text lays out as it does on a phone: it shrinks only when told to, and never outgrows its parent. */
:where(.font-display) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* A covered screen keeps its layout and its scroll position, as it does on a phone. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
