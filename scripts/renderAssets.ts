import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const ASSET_DIRECTORY = join(__dirname, '..', 'assets');

/** Renders each SVG file in assets/ to a PNG file of the same name and size. */
async function renderAssets(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const fileName of (await readdir(ASSET_DIRECTORY)).filter((name) => name.endsWith('.svg'))) {
    const sourcePath = join(ASSET_DIRECTORY, fileName);
    await page.setContent(`<body style="margin: 0">${await readFile(sourcePath, 'utf8')}</body>`);
    await page
      .locator('svg')
      .screenshot({ path: sourcePath.replace(/svg$/, 'png'), omitBackground: true });
  }
  await browser.close();
}

void renderAssets();
