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
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}
