@import '@fontsource-variable/inter';

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #dce1ea;
}

#root {
  display: flex;
  position: relative;
  max-width: 430px;
  height: 100%;
  margin: 0 auto;
  overflow: hidden;
}

/* Inter replaces the phone's system font. */
body * {
  font-family: 'Inter Variable', 'Noto Color Emoji', sans-serif !important;
}

/* A covered screen keeps its layout, and so its scroll position, as it does on a phone. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Text fields draw their own focus border, as they do on a phone. */
input,
textarea {
  outline: none;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

.system-notifications {
  position: fixed;
  z-index: 10000;
  top: 8px;
  right: 8px;
  width: min(100% - 16px, 374px);
}

.system-notifications button {
  display: grid;
  gap: 2px;
  width: 100%;
  padding: 10px 14px;
  border: 0;
  border-radius: 16px;
  background: #1f2937;
  box-shadow: 0 8px 24px rgb(0 0 0 / 30%);
  color: #fff;
  font-size: 14px;
  text-align: left;
  cursor: pointer;
}

.system-notifications button[data-kind='escalation'] {
  background: #b91c1c;
}

.system-notifications button > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.pdf-viewer {
  position: relative;
  flex: 1 1 0;
  width: 100%;
  overflow-y: auto;
}

.pdf-page + .pdf-page {
  margin-top: 10px;
}

/* Lets the last page scroll to the top of the viewer. */
.pdf-page:last-child {
  min-height: 100%;
}

.pdf-page canvas {
  display: block;
  width: 100%;
  background: #fff;
}
