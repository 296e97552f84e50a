// Writes the app icon and the launch logo for Android, iOS and the browser. The logo is an
// open book whose right page lifts off as a leaf, with a waveform for veins.

import { mkdir, writeFile } from 'node:fs/promises'

import sharp from 'sharp'

const ANDROID_DIRECTORY = 'android/app/src/main/res'
const IOS_DIRECTORY = 'ios/Flyleaf/Images.xcassets'

// The `background` and `accent` tokens of the three themes.
const PLAYER = { background: '#120a06', accent: '#ffb000' }
const LIGHT = { background: '#f7f7f4', accent: '#8f4700' }
const DARK = { background: '#171411', accent: '#ffab2e' }

// On Android's 108-unit icon grid: the middle 72 units are visible, and a circle of 66 is never masked.
const LOGO_PATH = [
  'M30,44C39,43 46,46 52,52V77C46,72 39,69.5 30,70Z',
  ...[51, 58.5].map((y) => `M34.5,${y}c4.6,0.2 9,1.9 13,4.8v3.2c-4,-2.9 -8.4,-4.8 -13,-5z`),
  'M55,77V55C55,41 63,33 78,32V51C78,65 70,71 55,77Z',
  ...[[59.6, 51, 11], [65, 42, 22], [70.4, 43, 12]].map(([x, y, height]) => `M${x},${y}h3v${height}h-3z`)
].join(' ')
const CIRCLE_PATH = 'M18,54a36,36 0 1 0 72,0a36,36 0 1 0 -72,0z'
const IOS_ICON_EDGE_PX = 1024
const LAUNCH_LOGO_EDGE_PT = 144

const write_output = async (path, content) => {
  const url = new URL(`../${path}`, import.meta.url)
  await mkdir(new URL('.', url), { recursive: true })
  await writeFile(url, content)
}

const create_svg = ({ background, accent, edge_px, radius = 0 }) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${edge_px}" height="${edge_px}" viewBox="18 18 72 72">
  <rect x="18" y="18" width="72" height="72" rx="${radius}" fill="${background ?? 'none'}"/>
  <path d="${LOGO_PATH}" fill="${accent}" fill-rule="evenodd"/>
</svg>
`

const create_path_element = ([color, data]) =>
  `        <path android:fillColor="${color}" android:fillType="evenOdd" android:pathData="${data}" />`

const create_vector_drawable = ({ edge_dp = 108, paths }) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${edge_dp}dp" android:height="${edge_dp}dp" android:viewportWidth="${edge_dp}" android:viewportHeight="${edge_dp}">
    <group android:translateX="${(edge_dp - 108) / 2}" android:translateY="${(edge_dp - 108) / 2}">
${paths.map(create_path_element).join('\n')}
    </group>
</vector>
`

const describe_appearance = (value) => value === 'light' ? {} : { appearances: [{ appearance: 'luminosity', value }] }

const write_contents = (directory, fields) => {
  const contents = { ...fields, info: { author: 'xcode', version: 1 } }
  return write_output(`${IOS_DIRECTORY}/${directory}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`)
}

const write_image_set = async (directory, images) => {
  for (const { filename, svg_options } of images) {
    const image = sharp(Buffer.from(create_svg(svg_options)))
    // The App Store rejects a main icon that has an alpha channel.
    const content = await (svg_options.background ? image.removeAlpha() : image).png().toBuffer()
    await write_output(`${IOS_DIRECTORY}/${directory}/${filename}`, content)
  }
  await write_contents(directory, {
    images: images.map(({ appearance, svg_options, ...fields }) => ({ ...describe_appearance(appearance), idiom: 'universal', ...fields }))
  })
}

const describe_color = ([appearance, { background }]) => {
  const [red, green, blue] = background.match(/\w\w/g).map((digits) => `0x${digits.toUpperCase()}`)
  const components = { red, green, blue, alpha: '1.000' }
  return { ...describe_appearance(appearance), idiom: 'universal', color: { 'color-space': 'srgb', components } }
}

const ICON_THEMES = Object.entries({ light: PLAYER, dark: { accent: PLAYER.accent }, tinted: { background: '#000000', accent: '#ffffff' } })
const LAUNCH_THEMES = Object.entries({ light: LIGHT, dark: DARK })

await Promise.all([
  write_output('dev/icon.svg', create_svg({ ...PLAYER, edge_px: 72, radius: 16 })),
  write_output(`${ANDROID_DIRECTORY}/drawable/ic_launcher_foreground.xml`, create_vector_drawable({ paths: [[PLAYER.accent, LOGO_PATH]] })),
  write_output(`${ANDROID_DIRECTORY}/drawable/launch_logo.xml`, create_vector_drawable({ paths: [['@color/accent', LOGO_PATH]] })),
  // A resource of this name replaces Media3's status bar icon.
  write_output(`${ANDROID_DIRECTORY}/drawable/media3_notification_small_icon.xml`,
    create_vector_drawable({ edge_dp: 54, paths: [['#ffffff', LOGO_PATH]] })),
  write_output(`${ANDROID_DIRECTORY}/mipmap-anydpi/ic_launcher.xml`,
    create_vector_drawable({ edge_dp: 72, paths: [[PLAYER.background, CIRCLE_PATH], [PLAYER.accent, LOGO_PATH]] })),
  write_contents('.', {}),
  write_contents('LaunchBackground.colorset', { colors: LAUNCH_THEMES.map(describe_color) }),
  write_image_set('AppIcon.appiconset', ICON_THEMES.map(([appearance, colors]) => (
    { appearance, filename: `${appearance}.png`, platform: 'ios', size: '1024x1024', svg_options: { ...colors, edge_px: IOS_ICON_EDGE_PX } }
  ))),
  write_image_set('LaunchLogo.imageset', LAUNCH_THEMES.flatMap(([appearance, { accent }]) => [2, 3].map((scale) => ({
    appearance,
    filename: `${appearance}@${scale}x.png`,
    scale: `${scale}x`,
    svg_options: { accent, edge_px: LAUNCH_LOGO_EDGE_PT * scale }
  }))))
])
