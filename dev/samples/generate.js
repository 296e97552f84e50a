// Regenerates the sample books in books/ from the public-domain passages in texts/: `node dev/samples/generate.js`.
// Needs espeak-ng and ffmpeg. The passages follow Project Gutenberg's editions 2852, 11 and 205.

import { execFileSync } from 'node:child_process'
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join, parse } from 'node:path'

import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js'
import sharp from 'sharp'

import { draw_cover } from '#dev/draw-cover.js'

// espeak-ng writes a WAV of 16-bit mono samples.
const SAMPLE_RATE_HZ = 22_050
const BYTES_PER_SAMPLE = 2
const WAV_HEADER_BYTES = 44
const PAUSE = Buffer.alloc(0.6 * SAMPLE_RATE_HZ * BYTES_PER_SAMPLE)

const BOOKS = [
  {
    file_name: 'baskervilles.m4b',
    voice: 'en-gb-x-rp',
    cover_variant: 82,
    tags: {
      album: 'The Hound of the Baskervilles',
      artist: 'Arthur Conan Doyle',
      // ffmpeg cannot write freeform MP4 items, so the series goes in those of a TV show.
      show: 'Sherlock Holmes',
      episode_id: 5,
      date: 1902,
      description: 'A family curse, a death on Dartmoor and the footprints of a gigantic hound. The openings of the first six chapters.'
    }
  },
  {
    file_name: 'alice.zip',
    voice: 'en-gb+f3',
    cover_variant: 1,
    tags: {
      album: 'Alice’s Adventures in Wonderland',
      artist: 'Lewis Carroll',
      series: 'Alice',
      'series-part': 1,
      date: 1865,
      description: 'Alice follows a White Rabbit underground, where nothing stays the right size. The openings of the first four chapters.'
    }
  },
  {
    file_name: 'walden.mp3',
    voice: 'en-us',
    cover_variant: 6,
    tags: {
      album: 'Walden',
      artist: 'Henry David Thoreau',
      date: 1854,
      description: 'Two years and two months in a cabin beside a Massachusetts pond. The openings of the first five chapters.'
    }
  }
]

const scratch_directory = await mkdtemp(join(tmpdir(), 'flyleaf-samples-'))

const run_program = (program, command, input) =>
  execFileSync(program, command.split(' '), { input, cwd: scratch_directory, maxBuffer: Infinity })

// A chapter is a `# Title` line and paragraphs. The title is spoken too.
const synthesize_chapters = ({ text, voice }) => text.split(/^# /m).slice(1).map((section) => {
  const paragraphs = section.trim().split('\n\n').map((paragraph) => paragraph.replaceAll('\n', ' '))
  const synthesize_text = (paragraph) =>
    run_program('espeak-ng', `-v ${voice} -s 160 --stdin --stdout`, paragraph).subarray(WAV_HEADER_BYTES)
  return { title: paragraphs[0], samples: Buffer.concat(paragraphs.flatMap((paragraph) => [synthesize_text(paragraph), PAUSE])) }
})

const encode_track = async ({ file_name, tags, chapters }) => {
  const lines = [';FFMETADATA1', 'composer=eSpeak NG', 'genre=Audiobook', ...Object.entries(tags).map((entry) => entry.join('='))]
  let start_sample = 0
  for (const { title, samples } of chapters.length > 1 ? chapters : []) {
    const end_sample = start_sample + samples.length / BYTES_PER_SAMPLE
    lines.push('[CHAPTER]', `TIMEBASE=1/${SAMPLE_RATE_HZ}`, `START=${start_sample}`, `END=${end_sample}`, `title=${title}`)
    start_sample = end_sample
  }
  await writeFile(join(scratch_directory, 'tags.ffmetadata'), `${lines.join('\n')}\n`)
  const inputs = `-f s16le -ar ${SAMPLE_RATE_HZ} -i - -i tags.ffmetadata -i cover.jpg`
  const output = `-map 0 -map 2 -map_metadata 1 -b:a 24k -c:v copy -disposition:v attached_pic ${file_name}`
  run_program('ffmpeg', `-y -v error ${inputs} ${output}`, Buffer.concat(chapters.map(({ samples }) => samples)))
  return readFile(join(scratch_directory, file_name))
}

const encode_archive = async ({ tags, chapters }) => {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false })
  for (const [index, chapter] of chapters.entries()) {
    const track_tags = { ...tags, title: chapter.title, track: index + 1 }
    const bytes = await encode_track({ file_name: 'track.mp3', tags: track_tags, chapters: [chapter] })
    await writer.add(`Chapter ${index + 1}.mp3`, new Uint8ArrayReader(new Uint8Array(bytes)))
  }
  return writer.close()
}

for (const { file_name, voice, cover_variant, tags } of BOOKS) {
  const cover_svg = draw_cover({ title: tags.album, author: tags.artist, variant: cover_variant })
  await sharp(Buffer.from(cover_svg), { density: 108 }).jpeg({ quality: 85, mozjpeg: true }).toFile(join(scratch_directory, 'cover.jpg'))
  const text = await readFile(new URL(`texts/${parse(file_name).name}.txt`, import.meta.url), 'utf8')
  const chapters = synthesize_chapters({ text, voice })
  const encode_book = file_name.endsWith('.zip') ? encode_archive : encode_track
  const content = await encode_book({ file_name, tags: { title: tags.album, ...tags }, chapters })
  await writeFile(new URL(`books/${file_name}`, import.meta.url), content)
}
await rm(scratch_directory, { recursive: true })
