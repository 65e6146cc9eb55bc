@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
* {
  scrollbar-width: none;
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
