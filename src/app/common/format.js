// Display formats for times, dates, sizes and counts.

import { format } from 'date-fns/format'

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB']

const pad_two_digits = (value) => String(value).padStart(2, '0')

/** Formats a position as `m:ss` or `h:mm:ss`. */
export const format_position = (position_ms) => {
  const seconds = Math.max(0, Math.floor(position_ms / 1000))
  const minutes = Math.floor(seconds / 60)
  const prefix = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${pad_two_digits(minutes % 60)}`
  return `${prefix}:${pad_two_digits(seconds % 60)}`
}

/** Formats a duration as `45 s`, `12 min`, `3 h` or `3 h 12 min`. */
export const format_duration = (duration_ms) => {
  const seconds = Math.max(0, Math.round(duration_ms / 1000))
  if (seconds > 0 && seconds < 60) return `${seconds} s`
  const minutes = Math.round(seconds / 60)
  if (minutes < 60) return `${minutes} min`
  const hours = format_integer(Math.floor(minutes / 60))
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`
}

/** Formats a size in decimal units, as the iOS and Android storage settings do. */
export const format_bytes = (size_bytes) => {
  let unit_index = 0
  while (size_bytes / 1000 ** unit_index >= 999.5 && unit_index < BYTE_UNITS.length - 1) unit_index += 1
  const value = size_bytes / 1000 ** unit_index
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unit_index]}`
}

export const format_integer = (value) => String(value).replace(/\B(?=(\d{3})+$)/g, ',')

export const format_count = (count, singular, plural = `${singular}s`) => `${format_integer(count)} ${count === 1 ? singular : plural}`

export const format_percent = (fraction) => `${Math.floor(fraction * 100)}%`

export const format_speed = (speed) => `${speed.toFixed(1)}×`

export const format_author = (author) => author || 'Unknown author'

export const format_date = (timestamp) => format(new Date(timestamp), 'd MMM yyyy')

export const format_date_time = (timestamp) => format(new Date(timestamp), 'd MMM yyyy, HH:mm')
