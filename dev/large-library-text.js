// Invented titles, names and sentences for the generated library.

const ADJECTIVES = (
  'Salt Winter Hollow Last Silent Amber Drowned Paper Northern Borrowed Glass Burning Patient Crooked Ninth Distant Iron Midnight ' +
  'Unquiet Velvet Forgotten Narrow Copper Wandering Bitter Painted Second Restless Pale Honest'
).split(' ')
const NOUNS = (
  'Orchard Lighthouse Cartographer Harbour Archive Garden Ferryman Almanac Tide Observatory Beekeeper Road Kingdom Letter ' +
  'Island Clockmaker Meridian Inheritance Lantern Witness River Apprentice Café Expedition Sparrow Bridge Conspiracy Atlas Station Alibi'
).split(' ')
const PLACES = 'Marrow Bay,Ostend,the Fens,Saint-Émile,Kraków,the Dunes,Low Harrow,São Bento,the North,Tromsø,Vell,Ashcombe'.split(',')
const GIVEN_NAMES = (
  'Ada Tomás Ingrid Kwame Mei Rafael Zoë Anselm Priya Noor Edith Jun Oskar Lucía Wren Dmitri Hana Caleb Maëlle Idris'
).split(' ')
const SURNAMES = (
  "Winterbourne Okafor Lindqvist Marchetti Halloran Nakagawa Brandão Thistlewood Varga O'Dwyer Castellan Müller Achterberg " +
  'Rahimi Penhale Sørensen Quill Delacroix Banerjee Kowalczyk'
).split(' ')
const UNUSUAL_TITLES = [
  '灯台守の長い冬',
  'Зимний сад картографа',
  'حارس المنارة الأخير',
  'A True and Complete Account of the Voyage of the Brig Perseverance, Her Loss Among the Ice, and the Remarkable Deliverance of Her Cook'
]
const QUOTES = [
  'A map is only a promise that somebody came back.',
  'She kept the lamp lit, not because anyone was coming, but because the dark had not earned the house.',
  'Nothing in the village was secret. Some things were merely not said.',
  'He had been wrong so carefully, and for so long, that it had begun to look like scholarship.',
  'The sea returns everything, though never to the person who lost it.',
  'We were young enough to think that leaving was a direction.',
  'Grief is a lodger. You learn its step on the stairs.'
]
const BOOKMARK_NOTES = [
  null, null, 'Who sent the second letter?', 'For book club', 'The storm chapter starts here', 'Look up this poem', 'Fell asleep about here'
]
const REVIEWS = [
  null,
  null,
  'Slow for the first hour, and then I took the long way home to keep listening.',
  'The narrator carries it. Every voice is distinct, even at speed.',
  'A fine premise that runs out of road. I guessed the ending by the halfway mark.',
  'Better the second time.\n\nThe early chapters are full of things that only make sense once you know about the letter.'
]

/** Returns functions that draw text from `random`, a `create_seeded_random` result. */
export const create_text_generator = ({ draw_item, draw_boolean }) => {
  const draw_phrase = () => `The ${draw_item(ADJECTIVES)} ${draw_item(NOUNS)}`
  const title_generators = [
    draw_phrase,
    () => `${draw_phrase()} of ${draw_item(PLACES)}`,
    () => `${draw_item(NOUNS)} and ${draw_item(NOUNS)}`,
    () => `${draw_item(ADJECTIVES)} ${draw_item(NOUNS)}`,
    () => `The ${draw_item(NOUNS)}'s ${draw_item(NOUNS)}`
  ]
  return {
    draw_phrase,
    draw_title: () => draw_boolean(0.02) ? draw_item(UNUSUAL_TITLES) : draw_item(title_generators)(),
    draw_name: () => `${draw_item(GIVEN_NAMES)} ${draw_item(SURNAMES)}`,
    draw_series: () => `The ${draw_item(NOUNS)} ${draw_item(['Chronicles', 'Mysteries', 'Cycle', 'Papers'])}`,
    draw_description: () => `After twenty years away, ${draw_item(GIVEN_NAMES)} returns to ${draw_item(PLACES)} ` +
      'to settle an estate, and finds that nobody agrees on who has died.',
    draw_quote: () => draw_item(QUOTES),
    draw_bookmark_note: () => draw_item(BOOKMARK_NOTES),
    draw_review: () => draw_item(REVIEWS)
  }
}
