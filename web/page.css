@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

:root {
  color-scheme: light dark;
}

/* As on a phone, the page stays still and each screen scrolls by itself. */
body {
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}

/* Breaks Japanese lines between phrases. The app goes without, to wrap as it does on a phone. */
.phrases {
  word-break: auto-phrase;
}
