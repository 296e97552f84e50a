// Builds import sources: tagged audio, images, directories and ZIPs.

import { mkdir, readdir, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'

import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js'
import sharp from 'sharp'

import { build_id3v2, build_picture_frame, build_text_frame } from './audio/id3.js'
import { create_scratch_directory } from './scratch-file-system.js'
import { build_silent_mp3 } from './silent-mp3.js'

const FRAME_IDS = { title: 'TIT2', artist: 'TPE1', album: 'TALB', track: 'TRCK', disc: 'TPOS' }

/** Returns an ID3v2.4 tag with the image `cover` and the `tags` of `FRAME_IDS`. */
export const build_tag = ({ cover, ...tags }) => {
  const frames = Object.entries(tags).map(([name, value]) => build_text_frame(FRAME_IDS[name], String(value)))
  return build_id3v2({ frames: cover === undefined ? frames : [...frames, build_picture_frame({ image: cover })] })
}

/** Returns a playable MP3. Books are grouped by extension, so it also stands in for an M4B. */
export const build_audio = ({ duration_ms = 3000, ...tags } = {}) => Buffer.concat([build_tag(tags), build_silent_mp3(duration_ms)])

/** Returns a JPEG that a test can recognize by its `width`. */
export const build_image = (width) => sharp({ create: { width, height: 40, channels: 3, background: 'teal' } }).jpeg().toBuffer()

/** `files` maps entry names to contents; `options` go to zip.js. Entries are stored uncompressed by default. */
export const build_zip = async (files, options) => {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, level: 0, ...options })
  for (const [name, content] of Object.entries(files)) await writer.add(name, new Uint8ArrayReader(new Uint8Array(Buffer.from(content))))
  return Buffer.from(await writer.close())
}

/** `files` maps relative paths to contents. Resolves with the absolute paths of the top-level entries. */
export const write_inputs = async (test_context, files) => {
  const input_directory = await create_scratch_directory(test_context)
  for (const [path, content] of Object.entries(files)) {
    await mkdir(dirname(join(input_directory, path)), { recursive: true })
    await writeFile(join(input_directory, path), content)
  }
  return (await readdir(input_directory)).map((name) => join(input_directory, name))
}
