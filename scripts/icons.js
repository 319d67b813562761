// Draws the app's icons and splash into assets/ and public/. Run it after changing the mark or the palette.
import { chromium } from '@playwright/test';
import { LOGO_WAVES } from '../src/constants/logo.js';
import { layerAccents, palette } from '../src/constants/theme.js';
import { findChromium } from './tools/findChromium.js';
import { inProject } from './tools/project.js';

// Everything is drawn on a 100 × 100 grid.
const DEFINITIONS = `<defs>
  <radialGradient id="plate" cx="0.5" cy="0" r="1.1">
    <stop stop-color="${palette.panelLight}"/>
    <stop offset="0.55" stop-color="${palette.panelDeep}"/>
    <stop offset="1" stop-color="${palette.chassisDeep}"/>
  </radialGradient>
  <filter id="glow" filterUnits="userSpaceOnUse" x="-12" y="-12" width="48" height="48">
    <feGaussianBlur stdDeviation="1.3"/>
  </filter>
</defs>`;

const plate = (radius = 0) => `<rect width="100" height="100" rx="${radius}" fill="url(#plate)"/>`;

const stroke = (wave, color, width, extra = '') =>
  `<path d="${wave}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" ${extra}/>`;

const litTube = (wave, layer) =>
  stroke(wave, layerAccents[layer], 2.6, 'filter="url(#glow)" opacity="0.75"') +
  stroke(wave, layerAccents[layer], 2.3) +
  stroke(wave, 'white', 0.5, 'opacity="0.55" transform="translate(0 -0.35)"');

const mark = (size, drawWave = litTube) =>
  `<g transform="translate(${50 - size / 2} ${50 - size / 2}) scale(${size / 24})">
    ${LOGO_WAVES.map(drawWave).join('')}
  </g>`;

// Android crops an adaptive icon, and its splash, to a circle of two thirds of the picture.
const PICTURES = [
  { name: 'icon', pixels: 1024, drawing: plate() + mark(72) },
  { name: 'adaptive-icon', pixels: 512, drawing: mark(50) },
  { name: 'adaptive-icon-background', pixels: 512, drawing: plate() },
  {
    name: 'adaptive-icon-monochrome',
    pixels: 512,
    drawing: mark(50, (wave) => stroke(wave, 'white', 2.3)),
  },
  { name: 'splash', pixels: 600, drawing: mark(64) },
  {
    name: 'favicon',
    pixels: 64,
    drawing: plate(22) + mark(88, (wave, layer) => stroke(wave, layerAccents[layer], 3)),
  },
  // Android may crop a web app's icon to a circle of four fifths.
  ...[180, 192, 512].map((pixels) => ({
    folder: 'public/icons',
    name: pixels,
    pixels,
    drawing: plate() + mark(pixels === 512 ? 60 : 72),
  })),
];

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const { folder = 'assets', name, pixels, drawing } of PICTURES) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${DEFINITIONS}${drawing}</svg>`
  );
  await page.screenshot({ path: inProject(folder, `${name}.png`), omitBackground: true });
}
await browser.close();
