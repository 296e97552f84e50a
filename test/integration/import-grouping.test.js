import assert from 'node:assert/strict'
import { join } from 'node:path'
import { test } from 'node:test'

import sharp from 'sharp'

import { import_paths } from '#dev/node/import-paths.js'
import { build_audio, build_image, build_zip, write_inputs } from '#test/support/import-inputs.js'
import { import_inputs, open_library } from '#test/support/import-library.js'

const UNTAGGED = build_audio()
const CORRUPT = Buffer.alloc(4000)
const ONE_TRACK_ZIP = await build_zip({ '1.mp3': UNTAGGED })

const build_album = (album, tags) => build_audio({ album, ...tags })

// Each case is the picked files, the expected outline, and the names of the expected `corrupt_file` rows.
const GROUPING_CASES = {
  'picked M4Bs are parts of one book only with one album and distinct numbers': [
    {
      'a1.m4b': build_album('A (Part 1)', { disc: 1 }),
      'a2.m4b': build_album('A (Part 2)', { disc: 2 }),
      'b1.m4b': build_album('B', { track: 1 }),
      'b2.m4b': build_album('B', { track: 1 }),
      'c1.m4a': UNTAGGED,
      'c2.m4a': UNTAGGED
    },
    [['A', 'a1.m4b', 'a2.m4b'], ['B', 'b1.m4b'], ['B', 'b2.m4b'], ['c1', 'c1.m4a'], ['c2', 'c2.m4a']]
  ],
  'loose files group by album, and those without one form one book': [
    {
      '1.mp3': build_album('A'),
      '2.MP3': UNTAGGED,
      '3.mp3': build_album('a '),
      '4.aac': UNTAGGED,
      'notes.txt': 'text',
      '._1.mp3': CORRUPT
    },
    [['A', '1.mp3', '3.mp3'], ['2', '2.MP3', '4.aac']]
  ],
  'a picked file without a known extension is identified by its content': [
    { 'Shared audio': UNTAGGED, 'Shared ZIP': ONE_TRACK_ZIP, 'Unsupported.opus': UNTAGGED },
    [['Shared audio', 'Shared audio'], ['Shared ZIP', '1.mp3']], ['Unsupported.opus']
  ],
  'a directory is one book whatever its album tags and formats': [
    { 'D/1.mp3': build_album('A'), 'D/2.m4a': build_album('A'), 'D/3.mp3': build_album('B'), 'D/.hidden/4.mp3': UNTAGGED },
    [['A', '1.mp3', '2.m4a', '3.mp3']]
  ],
  'M4Bs in one directory are divided by album': [
    { 'D/a.m4b': build_album('A'), 'D/b one.m4b': build_album('B'), 'D/b two.m4b': build_album('B'), 'D/Plain.m4b': UNTAGGED },
    [['A', 'a.m4b'], ['B', 'b one.m4b', 'b two.m4b'], ['Plain', 'Plain.m4b']]
  ],
  'an untagged M4A stays in its numbered sequence': [{ 'D/00.m4a': UNTAGGED, 'D/01.m4a': build_album('A') }, [['A', '00.m4a', '01.m4a']]],
  'discs merge around a format directory, and two formats stay two books': [
    { 'L/A/CD 1/MP3/b.mp3': UNTAGGED, 'L/A/CD2/MP3/a.mp3': UNTAGGED, 'L/B/M4B/b.m4b': UNTAGGED, 'L/B/MP3/Disc 1/b.mp3': UNTAGGED },
    [['A', 'b.mp3', 'a.mp3'], ['B', 'b.m4b'], ['B', 'b.mp3']]
  ],
  'discs with mixed markers play in the order of their numbers': [
    { 'A/Disc 1/c.mp3': UNTAGGED, 'A/CD 2/b.mp3': UNTAGGED, 'A/A (Disk 3)/a.mp3': UNTAGGED },
    [['A', 'c.mp3', 'b.mp3', 'a.mp3']]
  ],
  'picked disc directories and part ZIPs merge': [
    {
      'Emma CD1/1.mp3': UNTAGGED,
      'Emma CD2/2.mp3': UNTAGGED,
      'Kim Part 1.zip': await build_zip({ 'Kim Part 1/1.mp3': UNTAGGED }),
      'Kim Part 2.zip': await build_zip({ 'Kim Part 2/1.mp3': UNTAGGED })
    },
    [['Emma', '1.mp3', '2.mp3'], ['Kim', '1.mp3', '1.mp3']]
  ],
  'a disc ZIP merges with disc directories, unless they are its extracted copy': [
    {
      'A CD1.zip': ONE_TRACK_ZIP,
      'A CD2/2.mp3': UNTAGGED,
      'L/B CD1.zip': ONE_TRACK_ZIP,
      'L/B CD1/1.mp3': UNTAGGED,
      'L/B CD2/2.mp3': UNTAGGED,
      'L/C/CD1.zip': ONE_TRACK_ZIP,
      'L/C/CD2/2.mp3': UNTAGGED
    },
    [['A', '1.mp3', '2.mp3'], ['B', '1.mp3', '2.mp3'], ['B CD1', '1.mp3'], ['C', '1.mp3', '2.mp3']]
  ],
  'a ZIP in a directory is a book of its own, and one without audio is ignored': [
    { 'L/A/1.mp3': UNTAGGED, 'L/A.zip': await build_zip({ './2.mp3': UNTAGGED }), 'L/A/extras.zip': await build_zip({ 'map.pdf': 'map' }) },
    [['A', '1.mp3'], ['A', '2.mp3']]
  ],
  'backslashes in a ZIP separate directories': [
    { 'Z.zip': await build_zip({ 'A\\1.mp3': UNTAGGED, 'B\\1.mp3': UNTAGGED, '__MACOSX\\A\\1.mp3': CORRUPT }, { level: 6 }) },
    [['A', '1.mp3'], ['B', '1.mp3']]
  ],
  'corrupt tracks fail their own directory, with one row': [
    { 'A/a.mp3': UNTAGGED, 'A/b.mp3': CORRUPT, 'A/c.mp3': '', 'B/a.mp3': UNTAGGED },
    [['B', 'a.mp3']], ['b.mp3']
  ],
  'a corrupt part ZIP fails the other parts of its book': [
    { 'A Part 1.zip': await build_zip({ 'A/1.mp3': UNTAGGED }), 'A Part 2.zip': CORRUPT, 'B.zip': ONE_TRACK_ZIP },
    [['B', '1.mp3']], ['A Part 2.zip']
  ],
  'a corrupt M4B fails its other parts and no other book': [
    { 'D/A Part 1.m4b': build_album('A'), 'D/A Part 2.m4b': CORRUPT, 'D/B.m4b': build_album('B'), 'D/C.m4b': CORRUPT },
    [['B', 'B.m4b']], ['A Part 2.m4b', 'C.m4b']
  ],
  'a corrupt loose file fails the book whose numbering it shares': [
    {
      'a 1.mp3': build_album('A'),
      'a 2.mp3': CORRUPT,
      'b 1.mp3': build_album('B'),
      'other.mp3': CORRUPT,
      's 1.m4b': UNTAGGED,
      's 2.m4b': CORRUPT
    },
    [['B', 'b 1.mp3'], ['s 1', 's 1.m4b']], ['a 2.mp3', 'other.mp3', 's 2.m4b']
  ]
}

for (const [name, [files, expected_outline, corrupt_names = []]] of Object.entries(GROUPING_CASES)) {
  test(name, async (test_context) => {
    const { outline, errors } = await import_inputs(test_context, files)
    assert.deepEqual(outline, expected_outline)
    assert.deepEqual(errors, corrupt_names.map((file_name) => [file_name, 'corrupt_file']))
  })
}

test('two picked directories of the same name are two books', async (test_context) => {
  const paths = (await Promise.all(['Book/1.mp3', 'Book/2.mp3'].map((path) => write_inputs(test_context, { [path]: UNTAGGED })))).flat()
  assert.equal((await import_paths({ ...await open_library(test_context), paths })).commits.length, 2)
})

test('the cover is the embedded image, else the best one beside the tracks', async (test_context) => {
  const [expected_image, other_image] = await Promise.all([10, 20].map(build_image))
  const { books, library } = await import_inputs(test_context, {
    'L/folder.jpg': other_image,
    'L/Ambiguous/1.mp3': UNTAGGED,
    'L/Ambiguous/map.jpg': other_image,
    'L/Ambiguous/back cover.jpg': other_image,
    'L/Discs/Discs CD1/1.mp3': UNTAGGED,
    'L/Discs/Discs CD1/label.jpg': other_image,
    'L/Discs/Discs CD2/1.mp3': UNTAGGED,
    'L/Discs/Front.JPG': expected_image,
    'L/Embedded/1.mp3': UNTAGGED,
    'L/Embedded/2.mp3': build_audio({ cover: expected_image }),
    'L/Embedded/cover.jpg': other_image,
    'L/Flat/Owner.m4b': build_album('Owner'),
    'L/Flat/Owner.jpg': expected_image,
    'L/Flat/Sibling.m4b': build_album('Sibling'),
    'L/Oversized/1.mp3': UNTAGGED,
    'L/Oversized/cover.jpg': Buffer.concat([other_image], 32 * 1024 * 1024 + 1),
    'L/Undecodable/1.mp3': build_audio({ cover: other_image.subarray(0, 30) }),
    'L/Undecodable/art.png': expected_image
  })
  const get_width = async ({ coverPath }) => coverPath && (await sharp(join(library.root_directory, coverPath)).metadata()).width
  const widths = Object.fromEntries(await Promise.all(books.map(async (book) => [book.title, await get_width(book)])))
  assert.deepEqual(widths, { Ambiguous: null, Discs: 10, Embedded: 10, Owner: 10, Sibling: null, Oversized: null, Undecodable: 10 })
})

test('a CUE sheet gives chapters only to a single track beside it', async (test_context) => {
  const cue_sheet = 'FILE "x.mp3" MP3\nTRACK 01 AUDIO\nTITLE "One"\nINDEX 01 00:00:00\nTRACK 02 AUDIO\nTITLE "Two"\nINDEX 01 00:01:00\n'
  const { books, library } = await import_inputs(test_context, {
    ...Object.fromEntries(['A/x.mp3', 'B/x.mp3', 'B/y.mp3', 'C/CD1/x.mp3', 'C/CD2/y.mp3'].map((path) => [path, UNTAGGED])),
    ...Object.fromEntries(['A/other.CUE', 'B/x.cue', 'C/CD1/x.mp3.cue'].map((path) => [path, cue_sheet]))
  })
  const titles = books.map(({ id }) => library.storage.chapters.get(id).map(({ title }) => title))
  assert.deepEqual(titles, [['One', 'Two'], ['x', 'y'], ['One', 'Two', 'y']])
})
