/* The app fills <body>; the transform keeps React Native's modals inside it. */
body {
  transform: translateZ(0);
}

input,
textarea {
  outline: none;
}

/* React Native mirrors `textAlign: 'left'` in a right-to-left layout; browsers do not. */
[style*='direction: rtl'] [style*='text-align: left'] {
  direction: rtl;
  text-align: right !important;
}

#panel {
  display: none;
}

@media (min-width: 820px) {
  html {
    background: #d8d5cd;
  }

  body {
    width: 390px;
    height: min(844px, 100% - 48px);
    margin: 24px;
    border-radius: 40px;
    clip-path: inset(0 round 40px);
  }

  #panel {
    display: block;
    position: fixed;
    inset: 24px 24px 24px 448px;
    max-width: 560px;
    overflow-y: auto;
    color: #16201f;
    font:
      15px/1.5 system-ui,
      sans-serif;
  }

  #panel fieldset {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 16px;
    margin: 0 0 12px;
    padding: 12px 16px;
    border: 0;
    border-radius: 14px;
    background: #fff;
  }

  #panel legend {
    float: left;
    width: 100%;
    font-weight: 700;
  }

  #panel button {
    padding: 8px 14px;
    border: 0;
    border-radius: 99px;
    background: #dcecea;
    color: #0a4a4f;
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }
}
