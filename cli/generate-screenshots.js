// `npm run screenshots`: composes the pictures in docs/ from the screen tour.

import { fileURLToPath } from 'node:url'

import sharp from 'sharp'

import { VIEWPORTS } from '#dev/viewports.js'
import { start_browser } from '#test/support/browser.js'
import { tour_screens } from '#test/support/screen-tour.js'

const PIXEL_RATIO = 2
const GAP_PX = 32 * PIXEL_RATIO
const CORNER_RADIUS_PX = 16 * PIXEL_RATIO
const BACKGROUND_COLOR = '#cbc4b8'

const PICTURES = [
  {
    file_name: 'screenshots.png',
    viewport: 'phone',
    color_scheme: 'light',
    screen_names: ['shelf', 'book detail', 'player', 'statistics']
  },
  { file_name: 'screenshots-tablet.png', viewport: 'tablet', color_scheme: 'dark', screen_names: ['shelf', 'player'] }
]

const round_corners = ({ image, width, height }) => {
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS_PX}"/></svg>`
  return sharp(image).composite([{ input: Buffer.from(mask), blend: 'dest-in' }]).toBuffer()
}

const write_picture = async ({ open_device, file_name, viewport, color_scheme, screen_names }) => {
  const width = VIEWPORTS[viewport].width * PIXEL_RATIO
  const height = VIEWPORTS[viewport].height * PIXEL_RATIO
  const get_left = (index) => GAP_PX + index * (width + GAP_PX)
  const page = await open_device({ viewport, colorScheme: color_scheme, deviceScaleFactor: PIXEL_RATIO, reducedMotion: 'reduce' })

  const layers = []
  const on_screen = async (name) => {
    if (!screen_names.includes(name)) return
    const input = await round_corners({ image: await page.screenshot(), width, height })
    layers.push({ input, top: GAP_PX, left: get_left(screen_names.indexOf(name)) })
  }
  await tour_screens({ page, on_screen })

  const canvas = { width: get_left(screen_names.length), height: height + 2 * GAP_PX, channels: 3, background: BACKGROUND_COLOR }
  const output_path = fileURLToPath(new URL(`../docs/${file_name}`, import.meta.url))
  const { size } = await sharp({ create: canvas }).composite(layers).png({ palette: true, dither: 0.5 }).toFile(output_path)
  console.log(`docs/${file_name}: ${Math.round(size / 1000)} KB`)
}

const { open_device, close_browser } = await start_browser()
try {
  await Promise.all(PICTURES.map((picture) => write_picture({ open_device, ...picture })))
} finally {
  await close_browser()
}
