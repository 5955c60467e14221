@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-display: swap;
  src: url('fonts/AtkinsonHyperlegibleNext_400Regular.ttf');
}

@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-display: swap;
  font-weight: 700;
  src: url('fonts/AtkinsonHyperlegibleNext_700Bold.ttf');
}

/* The colours of the app's theme. */
:root {
  --background: #f6f4f0;
  --surface: #ffffff;
  --text: #16201f;
  --secondary-text: #46524f;
  --primary: #0a4a4f;
  --accent: #ffcb3d;
  --on-accent: #16201f;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1213;
    --surface: #182425;
    --text: #f4f7f6;
    --secondary-text: #b4c4c1;
    --primary: #7fddd2;
  }
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text);
  font:
    1.125rem/1.45 'Atkinson Hyperlegible Next',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--primary);
  font-size: 1.25rem;
  font-weight: 700;
}

header img {
  width: 44px;
  height: 44px;
}

h1 {
  margin: 24px 0 16px;
  font-size: clamp(1.75rem, 9vw, 2.125rem);
  line-height: 1.15;
  hyphens: auto;
}

h2 {
  margin: 0 0 4px;
  font-size: 1.25rem;
  line-height: 1.25;
}

.summary,
section {
  margin: 0 0 12px;
  padding: 16px;
  border-radius: 18px;
  background: var(--surface);
}

.summary {
  background: var(--accent);
  color: var(--on-accent);
  font-size: 1.25rem;
  font-weight: 700;
}

section p {
  margin: 0;
  color: var(--secondary-text);
}
