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

/* Text fields draw their own focus border, as they do on a phone. */
input,
textarea {
  outline: none;
}
