:root {
  --top-inset: 47px;
  --bottom-inset: 24px;
}

/* Small phones have a short status bar and no home indicator. */
@media (max-height: 700px) {
  :root {
    --top-inset: 20px;
    --bottom-inset: 0px;
  }
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* Yoga lets a text shrink below its longest word, and CSS does not by default. */
[dir='auto'] {
  min-width: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
  overflow: clip;
}

/* react-native-safe-area-context measures the insets as this element's padding. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--top-inset) !important;
  padding-bottom: var(--bottom-inset) !important;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 2px;
  height: var(--top-inset);
  padding: 0 28px;
  color: #fff;
  font: min(17px, var(--top-inset) * 0.7) Inter-SemiBold;
  pointer-events: none;
}

.status-bar::before {
  content: attr(data-time);
  flex: 1;
  font-size: 0.9em;
}

.sign-in-sheet {
  position: fixed;
  inset: calc(var(--top-inset) + 8px) 0 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: 14px 14px 0 0;
  background: #fff;
  box-shadow: 0 0 0 100vh rgb(0 0 0 / 40%);
}

.sign-in-sheet button {
  align-self: flex-start;
  padding: 16px;
  border: 0;
  background: none;
  color: #085ca7;
  font: 16px Inter-Medium;
  cursor: pointer;
}

.sign-in-sheet iframe {
  flex: 1;
  border: 0;
}

/*
 * On a phone, a screen below another keeps its layout. In a browser it gets
 * `display: none`, so its rows measure 0 px and FlashList mounts all of them.
 */
[style*='display: none']:has([data-testid='stop-list']) {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none !important;
}
