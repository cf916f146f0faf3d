// Draws the icons and the splash image in assets/images from the mascot.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { createMascotSvg } from '@/theme/mascot-svg';

import { getChromiumOptions } from './chromium';
import { ROOT_DIRECTORY } from './directories';
import { requireChromium } from './prerequisites';

const ICON_BACKGROUND = 'linear-gradient(135deg, #8F6BF7, #3E27A6)';

/** Makes every pixel white, and the mascot's dark eyes and mouth transparent. */
const SILHOUETTE_FILTER = `<svg width="0" height="0" style="position: absolute">
  <filter id="silhouette" color-interpolation-filters="sRGB">
    <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  2 2 0 0 -0.6"/>
    <feComposite in2="SourceAlpha" operator="in"/>
  </filter>
</svg>`;

/** `mascotScale` is the mascot's width as a fraction of `size`. */
type ImageSpec = { size: number; mascotScale: number; background?: string; isSilhouette?: boolean };

// Android crops an adaptive icon to a circle that can be as small as 61% of its width.
const IMAGES: Record<string, ImageSpec> = {
  icon: { size: 1024, mascotScale: 0.84, background: ICON_BACKGROUND },
  'adaptive-background': { size: 432, mascotScale: 0, background: ICON_BACKGROUND },
  'adaptive-foreground': { size: 1024, mascotScale: 0.56 },
  'adaptive-monochrome': { size: 1024, mascotScale: 0.52, isSilhouette: true },
  splash: { size: 1024, mascotScale: 1 },
  notification: { size: 96, mascotScale: 1, isSilhouette: true },
};

function renderHtml({ size, mascotScale, background = 'none', isSilhouette }: ImageSpec): string {
  const filter = isSilhouette ? 'url(#silhouette)' : 'none';
  return `<body style="display: grid; place-items: center; height: ${size}px; margin: 0; background: ${background}">
    ${SILHOUETTE_FILTER}
    <div style="display: grid; width: ${size * mascotScale}px; filter: ${filter}">${createMascotSvg('idle', 'body')}</div>
  </body>`;
}

async function generateImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  for (const [name, spec] of Object.entries(IMAGES)) {
    const page = await browser.newPage({ viewport: { width: spec.size, height: spec.size } });
    await page.setContent(renderHtml(spec));
    await page.screenshot({ path: path.join(ROOT_DIRECTORY, `assets/images/${name}.png`), omitBackground: true });
  }
  await browser.close();
}

requireChromium();
void generateImages();
