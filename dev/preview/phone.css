/* What a phone gives the app natively: its fonts, a full screen, and right-to-left text. */

@font-face {
  font-family: 'IBMPlexSansArabic-Regular';
  src: url('../../assets/fonts/IBMPlexSansArabic-Regular.ttf');
}

@font-face {
  font-family: 'IBMPlexSansArabic-SemiBold';
  src: url('../../assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html, body, #phone {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: clip;
  color-scheme: dark;
}

#phone * {
  scrollbar-width: none;
}

/* A phone lets a text shrink below its longest word, and breaks the word. */
:where(#phone *) {
  min-width: 0;
}

input, textarea {
  outline: none;
}

/* React Native for Web ignores a field's `selectionColor`. */
::selection {
  background: color-mix(in srgb, currentColor 35%, transparent);
}

/* A right-to-left phone swaps the left and right of a text. These are React Native for Web's
   classes for the two, which it leaves as they are. */
#phone :not(input, textarea)[class*='-fdjqy7'] {
  text-align: right;
}

#phone :not(input, textarea)[class*='-1ff274t'] {
  text-align: left;
}

/* It also swaps the `left` at which FlashList places the cells of a grid. Here the grid is
   mirrored, and each cell mirrored back. */
#phone div:has(> [style*='position: absolute'][style*='flex-direction'][style*='left']:not([style*='left: 0px'])) {
  &, & > div {
    scale: -1 1;
  }
}
