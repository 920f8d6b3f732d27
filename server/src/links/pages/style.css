:root {
  color-scheme: dark;
  --surface: #14110e;
  --hairline: #332d26;
  --text: #f2ece3;
  --secondary: #b0a697;
  --accent: #e3a94b;
  --on-accent: #1a1206;
}

* { box-sizing: border-box; margin: 0; }

body {
  display: grid;
  grid-template: auto minmax(12rem, 1fr) auto / minmax(0, 1fr);
  height: 100vh;
  height: 100dvh;
  background: var(--surface);
  color: var(--text);
  font: 1rem/1.6 "IBM Plex Sans Arabic", system-ui, sans-serif;
}

header, footer { display: flex; align-items: center; gap: 1rem; padding: 0.75rem 1rem; }
header { gap: 0.5rem; border-bottom: 1px solid var(--hairline); font-size: 1.25rem; font-weight: 600; }
header svg { width: 2rem; height: 2rem; fill: none; stroke: var(--accent); stroke-width: 3; }
footer { justify-content: space-between; border-top: 1px solid var(--hairline); }

img, video { display: block; width: 100%; height: 100%; }
img { object-fit: scale-down; }

h1 { font-size: 1rem; font-weight: 600; overflow-wrap: anywhere; }
p { color: var(--secondary); font-size: 0.875rem; }

a {
  flex: none;
  padding: 0.75rem 2rem;
  border-radius: 4px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  text-decoration: none;
}

a:active { opacity: 0.8; }
a:focus-visible { outline: 2px solid var(--text); outline-offset: 2px; }

.notice { display: grid; place-content: center; gap: 0.5rem; padding: 2rem; text-align: center; }
.notice h1 { font-size: 1.375rem; }
.notice p { font-size: 1rem; }
