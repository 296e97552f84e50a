// Frame headers of MPEG audio (layers I to III) and of ADTS, which share a sync word.

const MPEG1_SAMPLE_RATES_HZ = [44100, 48000, 32000]
// By version field: MPEG-2.5, reserved, MPEG-2, MPEG-1.
const SAMPLE_RATE_FACTORS = [0.25, 0, 0.5, 1]
// By layer, then by bitrate index. Index 0 is free format, which players do not support.
const MPEG1_BITRATES_KBPS = {
  1: [0, 32, 64, 96, 128, 160, 192, 224, 256, 288, 320, 352, 384, 416, 448],
  2: [0, 32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384],
  3: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320]
}
const MPEG2_BITRATES_KBPS = {
  1: [0, 32, 48, 56, 64, 80, 96, 112, 128, 144, 160, 176, 192, 224, 256],
  2: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
  3: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160]
}
// By layer.
const MPEG1_SAMPLE_COUNTS = { 1: 384, 2: 1152, 3: 1152 }
const MPEG2_SAMPLE_COUNTS = { 1: 384, 2: 1152, 3: 576 }
const BYTES_PER_KILOBIT = 125
const ADTS_SAMPLE_RATES_HZ = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350]
const ADTS_HEADER_BYTES = 7
const AAC_BLOCK_SAMPLE_COUNT = 1024

// In bits: sync (11), version (2), layer (2), protection (1), bitrate index (4), sample rate index (2), padding (1).
const parse_mpeg_header = (bytes, offset) => {
  const version_field = bytes[offset + 1] >> 3 & 3
  const is_mpeg1 = version_field === 3
  const layer = 4 - (bytes[offset + 1] >> 1 & 3)
  const bitrate_kbps = (is_mpeg1 ? MPEG1_BITRATES_KBPS : MPEG2_BITRATES_KBPS)[layer][bytes[offset + 2] >> 4]
  const sample_rate_hz = MPEG1_SAMPLE_RATES_HZ[bytes[offset + 2] >> 2 & 3] * SAMPLE_RATE_FACTORS[version_field]
  if (!bitrate_kbps || !sample_rate_hz) return null
  const sample_count = (is_mpeg1 ? MPEG1_SAMPLE_COUNTS : MPEG2_SAMPLE_COUNTS)[layer]
  const slot_bytes = layer === 1 ? 4 : 1
  const padding_slot_count = bytes[offset + 2] >> 1 & 1
  const slot_count = Math.floor(sample_count * bitrate_kbps * BYTES_PER_KILOBIT / sample_rate_hz / slot_bytes) + padding_slot_count
  return { format: 'mp3', layer, offset, end: offset + slot_count * slot_bytes, sample_count, sample_rate_hz, bitrate_kbps }
}

// In bits: sync (12), flags (4), profile (2), sample rate index (4), flags (8), frame size (13), buffer fullness (11), block count (2).
const parse_adts_header = (bytes, offset) => {
  const sample_rate_hz = ADTS_SAMPLE_RATES_HZ[bytes[offset + 2] >> 2 & 15]
  const size_bytes = (bytes[offset + 3] & 3) << 11 | bytes[offset + 4] << 3 | bytes[offset + 5] >> 5
  if (bytes[offset + 1] < 0xf0 || !sample_rate_hz || size_bytes <= ADTS_HEADER_BYTES) return null
  const sample_count = ((bytes[offset + 6] & 3) + 1) * AAC_BLOCK_SAMPLE_COUNT
  return { format: 'aac', layer: 0, offset, end: offset + size_bytes, sample_count, sample_rate_hz, bitrate_kbps: null }
}

/** Returns the frame whose header is at `offset` of `bytes`, or null. */
export const parse_frame_header = (bytes, offset) => {
  if (offset + ADTS_HEADER_BYTES > bytes.length || bytes[offset] !== 0xff || bytes[offset + 1] < 0xe0) return null
  const layer_field = bytes[offset + 1] >> 1 & 3
  return layer_field === 0 ? parse_adts_header(bytes, offset) : parse_mpeg_header(bytes, offset)
}

export const get_frame_duration_ms = (frame) => frame.sample_count * 1000 / frame.sample_rate_hz
