// Draws the icons in assets/ and public/: an open cream jar, as on a pack's period-after-opening
// symbol, with a clock on its side.
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { launchOptions } = require('./chromium');

const PLUM = '#3A1730';
const COLOURED = { jar: '#FBF6F1', lid: '#F29AB5', cream: '#F9D3DE' };
const WHITE = { jar: '#FFF', lid: '#FFF', cream: '#FFF' };

const jar = ({ jar, lid, cream }, scale) => `
  <mask id="clock">
    <rect width="100" height="100" fill="#fff"/>
    <g fill="none" stroke="#000" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round">
      <circle cx="50" cy="66" r="8.5"/><path d="M50 61.5V66l3.2 2.2"/>
    </g>
  </mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <rect x="25" y="24" width="48" height="11" rx="4" fill="${lid}" transform="rotate(-14 49 30)"/>
    <path d="M35 46c4-4 10-3 15-5 4-1.5 6-3 7-5 4 3 8 6 9 10z" fill="${cream}"/>
    <path d="M30 47.5h40V52h1a5 5 0 0 1 5 5v13a10 10 0 0 1-10 10H34a10 10 0 0 1-10-10V57a5 5 0 0 1 5-5h1z"
      fill="${jar}" mask="url(#clock)"/>
  </g>`;

const tile = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${PLUM}"/>`;

const ICONS = {
  'assets/icon': [1024, tile(0) + jar(COLOURED, 1.05)],
  'assets/adaptive-icon': [1024, jar(COLOURED, 0.72)],
  'assets/monochrome-icon': [1024, jar(WHITE, 0.72)],
  'assets/splash-icon': [512, tile(50) + jar(COLOURED, 0.95)],
  'assets/notification-icon': [96, jar(WHITE, 1.4)],
  'assets/favicon': [64, tile(22) + jar(COLOURED, 1.2)],
  'public/icon-192': [192, tile(22) + jar(COLOURED, 1.05)],
  'public/icon-512': [512, tile(22) + jar(COLOURED, 1.05)],
  'public/icon-maskable': [512, tile(0) + jar(COLOURED, 0.9)],
};

async function main() {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage();
  for (const [name, [size, drawing]] of Object.entries(ICONS)) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100">${drawing}</svg>`);
    const file = path.join(__dirname, '..', `${name}.png`);
    await page.screenshot({ path: file, omitBackground: name !== 'assets/icon' });
  }
  await browser.close();
}

main();
