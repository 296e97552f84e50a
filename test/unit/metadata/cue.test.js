import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { parse_cue_sheet } from '#app/metadata/cue.js'
import { encode_utf16be } from '#test/support/audio/bytes.js'
import { assert_property } from '#test/support/property.js'

const CUE_TEXT = `REM TITLE "Comment"
TITLE "The Book"
FILE "book.mp3" MP3
  TRACK 01 AUDIO
    TITLE "The "Crêpe" Stall"
    INDEX 01 00:00:00
  TRACK 02 AUDIO
    INDEX 00 00:18:00
    INDEX 01 00:20:60
    INDEX 02 00:30:00
  TRACK 03 AUDIO
    TITLE Closing Time
    INDEX 01 605:05:30
`
const EXPECTED_CHAPTERS = [
  { title: 'The "Crêpe" Stall', start_ms: 0 }, { title: '', start_ms: 20_800 }, { title: 'Closing Time', start_ms: 36_305_400 }
]

const parse_content = (content) => parse_cue_sheet({ bytes: new Uint8Array(Buffer.from(content)) })

const VARIANTS = {
  'UTF-8': CUE_TEXT,
  'a byte-order mark and CRLF': `\ufeff${CUE_TEXT.replaceAll('\n', '\r\n')}`,
  'CR line endings': CUE_TEXT.replaceAll('\n', '\r'),
  'UTF-16LE': Buffer.from(`\ufeff${CUE_TEXT}`, 'utf16le'),
  'UTF-16BE': encode_utf16be(`\ufeff${CUE_TEXT}`),
  'decomposed accents': CUE_TEXT.normalize('NFD'),
  'lower-case commands, tabs and blank lines':
    CUE_TEXT.replace(/(TRACK|TITLE|INDEX) /g, (command) => `${command.toLowerCase()}\t`).replaceAll('\n', ' \n\n')
}

for (const [description, content] of Object.entries(VARIANTS)) {
  test(`parses a sheet with ${description}`, () => assert.deepEqual(parse_content(content), EXPECTED_CHAPTERS))
}

test('a sheet for several files has no chapters', () => {
  assert.deepEqual(parse_content(`${CUE_TEXT}FILE "other.mp3" MP3\nTRACK 04 AUDIO\nINDEX 01 00:00:00`), [])
})

test('rejects more than 10,000 tracks', () => {
  const content = 'TRACK 01 AUDIO\nINDEX 01 00:00:00\n'.repeat(10_001)
  assert.throws(() => parse_content(content), { code: 'limit_exceeded', message: /10,000 chapters/ })
})

test('any mix of lines gives chapters in time order', () => assert_property(fc.property(
  fc.array(fc.oneof(fc.constantFrom(...CUE_TEXT.split('\n')), fc.string({ unit: 'binary' })), { size: 'medium' }),
  (lines) => {
    const start_times_ms = parse_content(lines.join('\n')).map(({ start_ms }) => start_ms)
    assert.ok(start_times_ms.every((start_ms, index) => Number.isInteger(start_ms) && start_ms >= (start_times_ms[index - 1] ?? 0)))
  }
)))
