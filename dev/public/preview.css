html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
input,
textarea {
  outline: none;
}

/* Stand-ins for system views. */
.picker,
dialog,
dialog button {
  font:
    16px/21px -apple-system,
    'Segoe UI',
    sans-serif;
}
.picker {
  align-self: center;
  margin: 16px 0;
  padding: 12px 20px;
  border: 0;
  border-radius: 14px;
  font-size: 22px;
}
dialog {
  color-scheme: light dark;
  box-sizing: border-box;
  border: 0;
  border-radius: 22px;
  outline: none;
  color: light-dark(#14283a, #f2eee3);
  background: light-dark(#fff, #243546);
  box-shadow: 0 10px 34px #0b151f4d;
}
dialog h2,
dialog p {
  margin: 0;
  overflow-wrap: anywhere;
}
dialog p {
  color: light-dark(#566370, #a2b0bc);
}
dialog button {
  min-height: 44px;
  border: 0;
  color: inherit;
  background: none;
  outline: none;
  cursor: pointer;
}
dialog button:disabled {
  opacity: 0.35;
}
dialog button.destructive {
  color: light-dark(#b8271b, #ff8e82);
}
.menu {
  width: 264px;
  padding: 6px;
}
.menu::backdrop {
  background: none;
}
.menu p {
  padding: 8px 14px;
  font-size: 13px;
}
.menu button {
  display: block;
  width: 100%;
  padding: 0 14px;
  border-radius: 16px;
  text-align: left;
}
.menu button:enabled:hover,
.alert button {
  background: light-dark(#eee9dd, #3d5165);
}
.alert[open] {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  width: 304px;
  padding: 16px;
}
.alert::backdrop {
  background: #0b151f66;
}
.alert h2,
.alert p {
  grid-column: span 2;
  padding: 0 8px 4px;
}
.alert h2 {
  padding-top: 6px;
  font-size: 17px;
  font-weight: 600;
}
.alert button {
  border-radius: 22px;
  font-weight: 600;
}

/* Gives the slider's web implementation the look of the iOS thumb. */
[data-testid='speed-slider'] > :nth-child(2) {
  background: #fff !important;
  box-shadow: 0 1px 4px #0b151f59;
  scale: 1.35;
}
