/* The app's design tokens, from src/theme. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/inter-400.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/inter-600.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/inter-700.woff2');
}
@font-face {
  font-family: 'Barlow Semi Condensed';
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/barlow-semi-condensed-600.woff2');
}

:root {
  color-scheme: light dark;

  --background: light-dark(#f4f6f8, #000000);
  --card: light-dark(#ffffff, #141416);
  --inset: light-dark(#e9edf1, #232327);
  --highlight: light-dark(#d9f0ea, #0c2a50);
  --separator: light-dark(#dfe4e9, #2a2a2f);
  --selection: light-dark(#ffffff, #000000);
  --text: light-dark(#10161f, #ffffff);
  --text-secondary: light-dark(#56616e, #a2a2ab);
  --accent: light-dark(#0b7063, #4da3ff);
  --accent-fill: light-dark(#0b7063, #0a6ce0);
  --on-fill: #ffffff;
  --success: light-dark(#12753f, #3dd97f);
  --warning: light-dark(#985500, #ffb03a);
  --danger: light-dark(#be2a24, #ff7a70);
  /* The colour of the nearest ancestor that names its equipment. */
  --tone: var(--accent);

  --radius-small: 14px;
  --radius-medium: 20px;
  --radius-large: 28px;
  --radius-pill: 999px;
  --touch-target: 44px;

  --font-title: 700 2rem/1.2 Inter, sans-serif;
  --font-heading: 700 1.375rem/1.27 Inter, sans-serif;
  --font-subheading: 600 1.125rem/1.33 Inter, sans-serif;
  --font-body: 400 1rem/1.4 Inter, sans-serif;
  --font-control: 600 0.875rem/1.4 Inter, sans-serif;
  --font-caption: 400 0.8125rem/1.4 Inter, sans-serif;
  --font-label: 600 0.75rem/1.33 Inter, sans-serif;
  --font-number-small: 600 1.25rem/1.2 'Barlow Semi Condensed', sans-serif;
  --font-number: 600 2.125rem/1.2 'Barlow Semi Condensed', sans-serif;
}

[data-equipment='bike'] {
  --tone: light-dark(#0b7063, #4da3ff);
}
[data-equipment='rower'] {
  --tone: light-dark(#2563c9, #3dd9b4);
}
[data-equipment='ski'] {
  --tone: light-dark(#c22a46, #ff6b7f);
}
[data-equipment='elliptical'] {
  --tone: light-dark(#6d45c9, #b79bff);
}
[data-equipment='dumbbell'] {
  --tone: light-dark(#985500, #ffb03a);
}
