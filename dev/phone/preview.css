@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-display: swap;
  src: url("/fonts/Figtree-Regular.ttf");
}

@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-display: swap;
  src: url("/fonts/Figtree-SemiBold.ttf");
}

@font-face {
  font-family: Figtree;
  font-weight: 700;
  font-display: swap;
  src: url("/fonts/Figtree-Bold.ttf");
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
}

body {
  overflow: hidden;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

button,
input,
textarea {
  text-rendering: inherit;
}

/* Phones draw scroll indicators over the content. */
* {
  scrollbar-width: none;
}

#root:has(.phone-frame) {
  align-items: center;
  justify-content: center;
  background: light-dark(#dfe9eb, #030a0c);
}

.phone-frame {
  width: 390px;
  height: min(844px, 100% - 48px);
  border: 10px solid light-dark(#0e1f24, #21363b);
  border-radius: 36px;
  box-shadow: 0 24px 64px rgb(0 0 0 / 25%);
}

.picker-input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

:has(> .picker-input:focus-visible) {
  outline: 2px solid Highlight;
}

/* A browser scrolls `overflow: hidden` to reveal a focused input, which displaces an opening sheet. */
[role="dialog"] > *,
[role="dialog"] [style*="overflow: hidden"] {
  overflow: clip !important;
}
