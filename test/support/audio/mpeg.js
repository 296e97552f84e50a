// Builders of MP3 (MPEG-1 layer III, mono) and ADTS streams at 44.1 kHz.

import { encode_uint, encode_uints, join_bytes } from './bytes.js'

export const MP3_FRAME_MS = 1152 / 44.1
export const ADTS_FRAME_MS = 1024 / 44.1
export const BITRATES_KBPS = [32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320]

const pad_frame = ({ content, size_bytes }) => Buffer.concat([join_bytes(content)], size_bytes)

const build_mp3_frame = ({ bitrate_kbps, index = 0, content = [] }) => {
  const nominal_bytes = 144_000 * bitrate_kbps / 44_100
  const size_bytes = Math.floor((index + 1) * nominal_bytes) - Math.floor(index * nominal_bytes)
  const rate_byte = (BITRATES_KBPS.indexOf(bitrate_kbps) + 1) << 4 | (size_bytes > nominal_bytes ? 2 : 0)
  return pad_frame({ content: [Buffer.of(0xff, 0xfb, rate_byte, 0xc0), content], size_bytes })
}

export const build_mp3_frames = ({ frame_count, get_bitrate_kbps = () => 128, is_padded = true }) => Buffer.concat(
  Array.from({ length: frame_count }, (_value, index) =>
    build_mp3_frame({ bitrate_kbps: get_bitrate_kbps(index), index: is_padded ? index : 0 }))
)

/** `gapless` is `[encoder delay, padding]` in samples. */
export const build_xing_frame = ({ frame_count, size_bytes, gapless = [0, 0] }) => build_mp3_frame({
  bitrate_kbps: 64,
  content: [
    [Buffer.alloc(17), 'Xing', encode_uints(3, frame_count, size_bytes)],
    ['LAME'.padEnd(21, '\0'), encode_uint(gapless[0] << 12 | gapless[1], 3)]
  ]
})

export const build_vbri_frame = ({ frame_count, size_bytes }) =>
  build_mp3_frame({ bitrate_kbps: 64, content: [Buffer.alloc(32), 'VBRI', Buffer.alloc(6), encode_uints(size_bytes, frame_count)] })

export const build_adts_frame = ({ size_bytes, block_count = 1 }) =>
  pad_frame({ content: [0xff, 0xf1, 0x50, encode_uint(1 << 30 | size_bytes << 13 | 0x1ffc | block_count - 1)], size_bytes })
