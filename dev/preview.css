/* A phone draws no focus ring around a text field, and its window never scrolls. */
input {
  outline: none;
}

#root {
  overflow: clip;
}

#stub-dialog {
  position: fixed;
  top: 120px;
  z-index: 10;
  box-sizing: border-box;
  width: min(92vw, 820px);
  border: 1px solid #888;
  border-radius: 12px;
  box-shadow: 0 12px 40px #0006;
  font: 15px system-ui;
}

#stub-dialog p {
  white-space: pre-wrap;
}

#stub-dialog iframe {
  display: block;
  width: 100%;
  height: 42vh;
  margin-bottom: 12px;
  border: 1px solid #ccc;
}
