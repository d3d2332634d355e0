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
