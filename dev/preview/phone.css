@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
* {
  scrollbar-width: none;
  /* A pinch belongs to the app, as on a phone. */
  touch-action: pan-x pan-y;
}
body {
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  height: 100vh;
}
svg text {
  font-family: Roboto, system-ui, sans-serif;
}
