import assert from 'node:assert/strict'
import { test } from 'node:test'

import { create_text_matcher } from '#app/common/text-search.js'
import { fold_text } from '#shared/fold-text.js'

const CASES = [
  ['bronte JANE', 'Jane Eyre Charlotte Brontë', true],
  ['Doyle, Arthur', 'Arthur Conan Doyle', true],
  ["alice's", 'Alice’s Adventures', true],
  ['nesbo', 'Jo Nesbø', true],
  ['МИР', 'Война и мир', true],
  ['猫', '吾輩は猫である', true],
  ['  ', 'Emma', true],
  ['jane dickens', 'Jane Eyre Charlotte Brontë', false]
]

for (const [query, text, expected] of CASES) {
  test(`"${query}" ${expected ? 'matches' : 'does not match'} "${text}"`, () => {
    assert.equal(create_text_matcher(query)(fold_text(text)), expected)
  })
}
