/* The page's layout. Its colours and text size come from the app with each document. */

@font-face {
  font-family: 'IBM Plex Sans Arabic';
  src: url('../assets/fonts/IBMPlexSansArabic-Regular.ttf');
}

body {
  margin: 0;
  color-scheme: dark;
  text-size-adjust: none;
}

#pdf {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}

/* The web view goes nowhere, so a link should not look as if it can be pressed. */
#pdf .linkAnnotation {
  display: none;
}

#text {
  padding: 16px;
}

/* Each line takes its direction from its own first letter. */
#text pre {
  margin: 0;
  font: 1rem / 1.7 'IBM Plex Sans Arabic', sans-serif;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  unicode-bidi: plaintext;
  content-visibility: auto;
  contain-intrinsic-height: auto 340rem;
}
