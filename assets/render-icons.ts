import path from 'node:path';
import { chromium } from '@playwright/test';

import { getChromiumPath } from '../e2e/get-chromium-path';
import { runCommand } from '../pipeline/run-command';
import { COVER_BACKGROUNDS, COVER_DETAIL_COLORS } from '../src/ui/theme/colors';

// The emblem is an open book under a cross, drawn on a 1024-unit square.
const LEFT_PAGE = 'M500 500C430 440 320 424 212 444V744C320 724 430 740 500 800Z';
const LEFT_BOARD = 'M184 486H160V800C290 770 410 782 500 836V830C420 768 310 750 184 778Z';
const LEFT_LINES = 'M268 520C330 514 392 526 444 554M268 586C330 580 392 592 444 620M268 652C330 646 392 658 444 686';
const CROSS = 'M493 170H531L526 240L594 235V273L526 268L532 404H492L498 268L430 273V235L498 240Z';

function drawEmblem(scale: number, pageColor: string, accentColor: string): string {
  const half = `<path d="${LEFT_PAGE}" fill="${pageColor}" mask="url(#lines)"/><path d="${LEFT_BOARD}" fill="${accentColor}"/>`;
  return `
    <mask id="lines">
      <rect width="1024" height="1024" fill="white"/>
      <path d="${LEFT_LINES}" fill="none" stroke="black" stroke-width="15" stroke-linecap="round"/>
    </mask>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
      ${half}<g transform="matrix(-1 0 0 1 1024 0)">${half}</g><path d="${CROSS}" fill="${accentColor}"/>
    </g>`;
}

const drawColorEmblem = (scale: number) => drawEmblem(scale, COVER_DETAIL_COLORS.text, COVER_DETAIL_COLORS.rule);
const drawSilhouette = (scale: number) => drawEmblem(scale, 'white', 'white');

// Android masks adaptive icons to the central 61% and splash icons to a circle.
const ICONS = [
  {
    name: 'icon',
    size: 1024,
    svg: `<rect width="1024" height="1024" fill="${COVER_BACKGROUNDS.red}"/>${drawColorEmblem(1)}`,
  },
  { name: 'adaptive-icon', size: 1024, svg: drawColorEmblem(0.64) },
  { name: 'monochrome-icon', size: 1024, svg: drawSilhouette(0.64) },
  { name: 'notification-icon', size: 96, svg: drawSilhouette(1.3) },
  {
    name: 'splash-icon',
    size: 1024,
    svg: `<circle cx="512" cy="512" r="512" fill="${COVER_BACKGROUNDS.red}"/>${drawColorEmblem(0.84)}`,
  },
];

void runCommand(async () => {
  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  for (const { name, size, svg } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin: 0"><svg viewBox="0 0 1024 1024" style="display: block">${svg}</svg></body>`,
    );
    await page.screenshot({ path: path.join(__dirname, `${name}.png`), omitBackground: true });
  }
  await browser.close();
});
