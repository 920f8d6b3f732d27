/* The page around the phone. */

body {
  display: flex;
  justify-content: center;
  gap: 40px;
  margin: 24px;
  background: #38352f;
  color: #f2ece3;
  color-scheme: dark;
  font: 14px/1.5 system-ui, sans-serif;
}

iframe {
  position: sticky;
  top: 24px;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 0;
  border-radius: 24px;
}

main { width: 440px; }
h1 { margin: 0; font-size: 20px; }
h2 { margin: 24px 0 8px; font-size: 14px; color: #e3a94b; }
label { display: flex; justify-content: space-between; gap: 16px; padding: 6px 0; }
ul { display: grid; gap: 8px; margin: 0; padding: 0; list-style: none; }
ul:empty::before { content: 'None yet'; color: #b0a697; }
li { padding: 8px 12px; border-radius: 4px; background: #1e1a16; white-space: pre-line; }
li button { margin-inline-end: 8px; }
