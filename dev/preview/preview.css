html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
}

/* A phone draws neither scrollbars nor a focus ring around a text input. */
#root * {
  scrollbar-width: none;
}

input:not([type='checkbox']),
textarea {
  outline: none;
}

/*
 * On a phone an inactive screen keeps its layout. In a browser react-native-screens hides it with
 * display: none, so its lists would measure a width of 0 and lose their scroll position.
 */
div[style='display: none;'] {
  display: flex !important;
}

div[style='display: none;'],
div[style='display: none;'] * {
  visibility: hidden !important;
}

.desktop-layout {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #d9dedb;
  color: #121715;
  font:
    14px/20px 'Archivo-Regular',
    sans-serif;
}

.desktop-layout iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 28px;
  background: #fff;
  box-shadow: 0 16px 48px rgb(0 0 0 / 20%);
}

.desktop-layout aside {
  display: grid;
  gap: 12px;
  width: 320px;
  max-height: 100vh;
  overflow-y: auto;
}

.desktop-layout section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
}

.desktop-layout :is(h2, strong, output) {
  margin: 0;
  font:
    15px/20px 'Archivo-Bold',
    sans-serif;
}

.desktop-layout output {
  color: #0a5227;
  font-size: 28px;
  line-height: 34px;
  letter-spacing: 4px;
}

.desktop-layout p {
  margin: 0;
  color: #454d49;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.desktop-layout :is(button, select) {
  display: grid;
  width: 100%;
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: #f0f3f1;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.desktop-layout button:hover {
  background: #e7f1ea;
}

.desktop-layout input {
  accent-color: #0a5227;
}
