// MPEG-2 Layer III at 24 kHz, 8 kbit/s, mono: a frame is 24 bytes and lasts 24 ms.
const FRAME_HEADER = [0xff, 0xf3, 0x14, 0xc4]
const FRAME_LENGTH = 24

/** Returns a playable MP3 of silence that lasts `duration_ms`, rounded up to whole frames. */
export const build_silent_mp3 = (duration_ms) => {
  const bytes = new Uint8Array(Math.ceil(duration_ms / FRAME_LENGTH) * FRAME_LENGTH)
  for (let offset = 0; offset < bytes.length; offset += FRAME_LENGTH) bytes.set(FRAME_HEADER, offset)
  return bytes
}
