:root {
  color-scheme: dark;
  background: #08090c;
}

/* A phone draws neither a focus ring around a text input nor a permanent scroll bar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}
