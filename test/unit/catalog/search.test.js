import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { parse_query } from '#server/catalog/parse-query.js'
import { rank_covers } from '#server/catalog/rank-covers.js'
import { normalize_author, normalize_title, split_words } from '#server/catalog/search-text.js'
import { list_cover_ids } from '#test/support/catalog-files.js'
import { assert_property } from '#test/support/property.js'

const BOOKS = [
  ['The Salt Road', 'Ada Winterbourne', [1, 11]],
  ['The Salt Road', 'Perrin Ashgrove', [2], 5],
  ['Salt', 'Ada Winterbourne', [3]],
  ['A Guide to The Salt Road by Ada Winterbourne', 'Study Press', [4]],
  ['L’Été à Besançon: roman', 'Éloïse Müller', [5]],
  ['1984', 'Ivo Brandt', [6]],
  ['Chapter 11', 'Ivo Brandt', [7]],
  ['Tides & Harbours, Vol. II', 'Ivo Brandt', [8]],
  ['Tides & Harbours, Vol. III', 'Ivo Brandt', [9]],
  ['Белая гавань', 'Пётр Орлов', [10]],
  ['McAllister’s Ferry', 'Perrin Ashgrove', [12]],
  ['Kiln', 'Ada Winterbourne', [13]]
].map(([title, author, cover_ids, priority = 1]) => ({ ...normalize_title({ title }), ...normalize_author(author), cover_ids, priority }))

const search_cover_ids = (text) => list_cover_ids(rank_covers({ books: BOOKS, query: parse_query(text) }))

for (const [text, expected_id] of [
  ['The Salt Road (Unabridged) Ada Winterbourne', 1],
  ['03 - Salt Road, The Winterbourne, Ada', 1],
  ['the_salt_road_ashgrove.m4b', 2],
  ['01TheSaltRoadUnabridgedPart2_mp332 Unknown Artist', 2],
  ['Salt%20Road%20Winterbourne', 1],
  ['McAllister_s Ferry', 12],
  ['Kiln: The Salt Road, Book 2 Ada Winterbourne', 13],
  ['Salt Ada Winterbourne', 3],
  ["L'ETE A BESANCON eloise muller", 5],
  ['1984 - Ivo Brandt', 6],
  ['1984: The Complete Fortieth Anniversary Edition', 6],
  ['Chapter 11', 7],
  ['Tides and Harbours Volume 03 Brandt', 9],
  ['белая гавань петр орлов', 10]
]) {
  test(`the query "${text}" ranks cover ${expected_id} first`, () => assert.equal(search_cover_ids(text)[0], expected_id))
}

test('priority breaks a tie, and further covers of a book follow the first cover of every match', () => {
  assert.deepEqual(search_cover_ids('The Salt Road').filter((id) => [1, 2, 11].includes(id)), [2, 1, 11])
})

test('other books of the author are omitted, unless the query names only the author', () => {
  assert.deepEqual(search_cover_ids('1984 Ivo Brandt'), [6])
  assert.deepEqual(search_cover_ids('Brandt, Ivo'), [6, 7, 8, 9])
})

test('an unknown book has no results', () => assert.deepEqual(search_cover_ids('The Copper Road to Nowhere Mira Voss'), []))

test('the author key is the surname in either name order', () => {
  for (const author of ['Ada M. Winterbourne', 'Winterbourne, Ada', 'Ada Winterbourne Jr.', 'Ada Winterbourne (1850-1920)']) {
    assert.equal(normalize_author(author).author_key, 'winterbourne')
  }
})

test('any text yields words that need no escaping, index keys that fit a B-tree, and a bounded number of probes', () => {
  assert_property(fc.property(fc.string({ unit: fc.oneof(fc.string({ unit: 'binary' }), fc.string()), size: 'large' }), (text) => {
    for (const word of split_words(text)) assert.match(word, /^[\p{L}\p{M}\p{N}]+$/u)
    assert.ok(Buffer.byteLength(normalize_title({ title: text }).title_key + normalize_author(text).author_key) < 2000)
    assert.ok(parse_query(text).title_keys.size <= 300)
  }))
})

test('a query holds the key of its title, whatever surrounds it', () => {
  const affix = fc.constantFrom('', '03 -', '(Unabridged)', 'Winterbourne, Ada', '[64kbps]')
  assert_property(fc.property(affix, fc.lorem({ maxCount: 10 }), affix, (prefix, words, suffix) => {
    const title = `The Café ${words}`
    const query = parse_query(`${prefix} ${title.toUpperCase().normalize('NFD')} ${suffix}`)
    assert.ok(query.title_keys.has(normalize_title({ title }).title_key))
  }))
})
