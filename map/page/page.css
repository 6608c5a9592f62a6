@font-face {
  font-family: Raleway;
  font-weight: 700;
  src: url('@expo-google-fonts/raleway/700Bold/Raleway_700Bold.ttf');
}

body,
canvas,
.labels {
  position: fixed;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
  touch-action: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}
