// Draws the pictures in assets/. Run it with `npx tsx scripts/drawIcons.ts` after changing the mark.
import { chromium } from '@playwright/test';

const GREEN = '#166114';
const LIME = '#8ef05a';

/** A house whose wall is a bill with a torn edge, centred on 0,0 and about 600 wide. */
function mark(roof: string, bill: string, scale: number): string {
  const tornEdge = 'l-58 -40 l-58 40 '.repeat(3);
  return `<g transform="scale(${scale})" stroke-linecap="round" stroke-linejoin="round">
    <mask id="lines">
      <rect x="-512" y="-512" width="1024" height="1024" fill="white"/>
      <path d="M-92 36 H92 M-92 128 H16" stroke="black" stroke-width="42"/>
    </mask>
    <path d="M-272 -52 L0 -272 L272 -52" fill="none" stroke="${roof}" stroke-width="68"/>
    <path d="M-174 -18 L0 -158 L174 -18 V276 ${tornEdge} Z"
      fill="${bill}" stroke="${bill}" stroke-width="24" mask="url(#lines)"/>
  </g>`;
}

const tile = (radius: number): string =>
  `<rect x="-512" y="-512" width="1024" height="1024" rx="${radius}" fill="${GREEN}"/>`;

const PICTURES = [
  { name: 'icon', size: 1024, drawing: tile(0) + mark(LIME, 'white', 1.1) },
  // Android may crop all but the middle 61% to a circle.
  { name: 'adaptive-icon', size: 1024, drawing: mark(LIME, 'white', 0.8) },
  { name: 'splash', size: 512, drawing: tile(230) + mark(LIME, 'white', 1.1) },
  { name: 'favicon', size: 96, drawing: tile(200) + mark(LIME, 'white', 1.35) },
];

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM });
  for (const { name, size, drawing } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="-512 -512 1024 1024" display="block">${drawing}</svg></body>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
