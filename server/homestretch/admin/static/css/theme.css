/*
 * The app's design tokens, from src/theme. The Cast receiver uses them too, and the browser of a
 * TV may not support light-dark().
 */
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
  color-scheme: dark;

  --background: #000000;
  --card: #141416;
  --inset: #232327;
  --highlight: #0c2a50;
  --separator: #2a2a2f;
  --selection: #000000;
  --text: #ffffff;
  --text-secondary: #a2a2ab;
  --accent: #4da3ff;
  --accent-fill: #0a6ce0;
  --on-fill: #ffffff;
  --success: #3dd97f;
  --warning: #ffb03a;
  --danger: #ff7a70;
  --power: #4da3ff;
  --cadence: #3dd9b4;
  --heart-rate: #ff6b7f;
  --energy: #ffb03a;
  --bike: #4da3ff;
  --rower: #3dd9b4;
  --ski: #ff6b7f;
  --elliptical: #b79bff;
  --dumbbell: #ffb03a;
  /* The colour of the nearest ancestor that names its equipment. */
  --tone: var(--accent);

  --radius-small: 14px;
  --radius-medium: 20px;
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

@media (prefers-color-scheme: light) {
  :root:not([data-color-scheme='dark']) {
    color-scheme: light;

    --background: #f4f6f8;
    --card: #ffffff;
    --inset: #e9edf1;
    --highlight: #d9f0ea;
    --separator: #dfe4e9;
    --selection: #ffffff;
    --text: #10161f;
    --text-secondary: #56616e;
    --accent: #0b7063;
    --accent-fill: #0b7063;
    --success: #12753f;
    --warning: #985500;
    --danger: #be2a24;
    --power: #0b7063;
    --cadence: #2563c9;
    --heart-rate: #c22a46;
    --energy: #985500;
    --bike: #0b7063;
    --rower: #2563c9;
    --ski: #c22a46;
    --elliptical: #6d45c9;
    --dumbbell: #985500;
  }
}

[data-equipment='bike'] {
  --tone: var(--bike);
}
[data-equipment='rower'] {
  --tone: var(--rower);
}
[data-equipment='ski'] {
  --tone: var(--ski);
}
[data-equipment='elliptical'] {
  --tone: var(--elliptical);
}
[data-equipment='dumbbell'] {
  --tone: var(--dumbbell);
}
