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
