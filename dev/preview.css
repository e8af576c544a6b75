@font-face {
  font-family: 'CormorantGaramond-SemiBold';
  src: url('../assets/fonts/CormorantGaramond-SemiBold.ttf');
}
@font-face {
  font-family: 'EBGaramond-Regular';
  src: url('../assets/fonts/EBGaramond-Regular.ttf');
}
@font-face {
  font-family: 'EBGaramond-Italic';
  src: url('../assets/fonts/EBGaramond-Italic.ttf');
}
@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Ionicons';
  src: url('../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0b0a0c;
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #353136 transparent;
}

:is(button, input, [role]):focus-visible {
  outline: 1.5px solid #f6df9a;
  outline-offset: -1.5px;
}

/* Scroll regions take focus only so that the keyboard can scroll them. */
div:not([role]) {
  outline: none;
}

/* Hides an inactive tab and keeps its layout, as react-native-screens does on a phone. */
[aria-hidden='true'][style*='z-index: -1'] {
  content-visibility: hidden;
}
