/* The navigator would have a covered screen lose its layout, and work it out again on the way back. */
@supports (content-visibility: hidden) {
  div[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
    z-index: -1;
  }
}

button {
  color: inherit;
  font: inherit;
}

input {
  box-sizing: border-box;
}

html {
  color-scheme: light dark;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

/* A View that only has classes is drawn as a plain element, with react-native-web's defaults. */
:where(.view) {
  position: relative;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  box-sizing: border-box;
  min-width: 0;
  min-height: 0;
  border: 0 solid;
}

/*
 * During a drag the library locks the list and its cells, and undoing that on the drop would
 * restyle and lay out every row. The handle already keeps a touch from scrolling.
 */
div[data-drag-list] {
  overflow-y: auto !important;
  touch-action: auto !important;
}

div[data-drag-list] > div > div,
div[data-drag-list] > div > div > * {
  pointer-events: auto !important;
}
