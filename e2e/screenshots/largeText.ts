import type { Page } from '@playwright/test';

const FONT_SCALE = 1.3;
/** `Text` limits numbers of this size or more, with their units, to a font scale of 1. */
const MIN_FIXED_FONT_SIZE = 44;

/** Emulates the system font scale, which react-native-web ignores. Returns the undo function. */
export async function enlargeText(page: Page): Promise<() => Promise<void>> {
  await page.evaluate(
    ({ scale, minFixedSize }) => {
      const isScalable = (element: Element): boolean =>
        parseFloat(getComputedStyle(element).fontSize) < minFixedSize;
      [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] *, input, select')]
        .filter((element) => isScalable(element) && isScalable(element.parentElement!))
        .map((element) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontSize, lineHeight };
        })
        .forEach(({ element, fontSize, lineHeight }) => {
          element.dataset.largeText = '';
          element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
          element.style.setProperty('--line-height', `calc(${lineHeight} * ${scale})`);
          if (lineHeight === 'normal') element.style.setProperty('--line-height', lineHeight);
        });
    },
    { scale: FONT_SCALE, minFixedSize: MIN_FIXED_FONT_SIZE },
  );
  const styleTag = await page.addStyleTag({
    content: `[data-large-text] {
      font-size: var(--font-size) !important;
      line-height: var(--line-height) !important;
    }`,
  });
  return () => styleTag.evaluate((element: Element) => element.remove());
}
