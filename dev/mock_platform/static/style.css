:root {
  color-scheme: light dark;
  --background: light-dark(#f4f5f7, #14171c);
  --surface: light-dark(#fff, #1e232b);
  --border: light-dark(#d5d9e0, #39414d);
  --muted: light-dark(#566070, #a3adbb);
  --accent: light-dark(#1d4f91, #8fb8f0);
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  font:
    16px/1.4 system-ui,
    sans-serif;
}
header {
  display: flex;
  justify-content: space-between;
  padding: 14px 20px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}
main {
  max-width: 1080px;
  margin: auto;
  padding: 24px 20px;
}
h1,
p {
  margin: 0;
}
a {
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}
section,
input,
select,
button {
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
}
input,
select,
button {
  height: 44px;
  padding: 0 12px;
  color: CanvasText;
  font:
    16px system-ui,
    sans-serif;
}
input[type='checkbox'] {
  width: 22px;
  margin: 0 auto;
  accent-color: var(--accent);
}
button {
  align-self: end;
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}
button.primary {
  margin-top: 12px;
  background: var(--accent);
  color: var(--surface);
}
label {
  display: grid;
  gap: 4px;
}
label,
.muted {
  color: var(--muted);
  font-size: 14px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
}
.row + .row {
  border-top: 1px solid var(--border);
}
.summary {
  display: grid;
  flex: 1 1 200px;
  overflow-wrap: anywhere;
}
.email-body {
  margin-top: 8px;
  white-space: pre-wrap;
}
.notice {
  margin-top: 12px;
  padding: 12px 16px;
  border-radius: 8px;
  background: light-dark(#dff3e4, #17382a);
}
.notice.warning {
  background: light-dark(#fdeccb, #453413);
}
.sign-in {
  display: grid;
  gap: 8px;
  max-width: 360px;
  margin: 24px auto;
}
.sign-in label {
  margin-top: 8px;
}
