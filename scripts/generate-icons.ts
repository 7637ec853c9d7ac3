import path from 'node:path'
import { chromium } from '@playwright/test'
import { findChromium } from './find-chromium'

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/images')

// The mark, on a 100-unit canvas: the gable of a sauna cabin, which is also an A, around a curl of steam.
const GABLE_PATH = 'M20.5 76 L50 20.5 L79.5 76'
const STEAM_PATH = 'M52.6 46.6 C44.5 50.5 40.6 57.6 45.4 64.4 C48.6 69 51 73 46.2 79 Q45 81.2 47.4 80.4 C57.4 76.6 60.8 69.4 55.6 62 C52.4 57.4 50.4 54 53.8 48 Q54.8 45.8 52.6 46.6 Z'

interface MarkColors {
  gableTop: string
  gableBottom: string
  steam: string
}

const DARK_COLORS: MarkColors = { gableTop: '#FDBA74', gableBottom: '#EA580C', steam: '#FFF7ED' }
const LIGHT_COLORS: MarkColors = { gableTop: '#F97316', gableBottom: '#C2410C', steam: '#7C2D12' }
const WHITE_COLORS: MarkColors = { gableTop: '#FFFFFF', gableBottom: '#FFFFFF', steam: '#FFFFFF' }

/** Android masks an adaptive icon and keeps only a circle 66 of its 108 units wide. */
const ADAPTIVE_SCALE = 0.6
const NOTIFICATION_SCALE = 1.35

const BLACK_BACKGROUND = '<rect width="100" height="100" fill="#000000" />'
const GLOW_BACKGROUND = `
  <radialGradient id="glow" cx="0.5" cy="1" r="0.9">
    <stop stop-color="#7C2D12" /><stop offset="1" stop-color="#09090B" />
  </radialGradient>
  <rect width="100" height="100" fill="url(#glow)" />`

function drawMark({ gableTop, gableBottom, steam }: MarkColors, scale: number = 1): string {
  return `
    <linearGradient id="gable" x2="0" y2="1">
      <stop stop-color="${gableTop}" /><stop offset="1" stop-color="${gableBottom}" />
    </linearGradient>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${GABLE_PATH}" fill="none" stroke="url(#gable)" stroke-width="10" stroke-linecap="round" stroke-linejoin="round" />
      <path d="${STEAM_PATH}" fill="${steam}" />
    </g>`
}

const IMAGES = [
  { fileName: 'icon.png', sizePx: 1024, content: GLOW_BACKGROUND + drawMark(DARK_COLORS) },
  { fileName: 'icon-dark.png', sizePx: 1024, content: drawMark(DARK_COLORS) },
  { fileName: 'icon-tinted.png', sizePx: 1024, content: BLACK_BACKGROUND + drawMark(WHITE_COLORS) },
  { fileName: 'android-icon-background.png', sizePx: 432, content: GLOW_BACKGROUND },
  { fileName: 'android-icon-foreground.png', sizePx: 432, content: drawMark(DARK_COLORS, ADAPTIVE_SCALE) },
  { fileName: 'android-icon-monochrome.png', sizePx: 432, content: drawMark(WHITE_COLORS, ADAPTIVE_SCALE) },
  { fileName: 'notification-icon.png', sizePx: 96, content: drawMark(WHITE_COLORS, NOTIFICATION_SCALE) },
  { fileName: 'splash-light.png', sizePx: 640, content: drawMark(LIGHT_COLORS) },
  { fileName: 'splash-dark.png', sizePx: 640, content: drawMark(DARK_COLORS) },
]

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() })
  const page = await browser.newPage()
  for (const { fileName, sizePx, content } of IMAGES) {
    await page.setViewportSize({ width: sizePx, height: sizePx })
    await page.setContent(`<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${content}</svg>`)
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true })
    console.log(`Wrote ${fileName}`)
  }
  await browser.close()
}

void generateIcons()
