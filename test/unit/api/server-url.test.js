// Parsing only: no address here is contacted.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { parse_server_url } from '#app/api/server-url.js'
import { assert_property } from '#test/support/property.js'

test('an address is accepted as people type it', () => {
  for (const [expected_url, ...texts] of [
    ['https://books.example.test', ' books.example.test ', 'HTTPS://Books.Example.TEST/'],
    ['https://books.example.test', 'books. example. test', 'books.example.test.:443//'],
    ['https://books.example.test', 'https:// books.example.test/?from=mail#top', '\u200bｂｏｏｋｓ.example.test\n'],
    ['https://example.test:8443/Flyleaf/api', 'Example.test:8443/Flyleaf/api/'],
    ['http://192.168.1.20:3000', '192.168.1.20:3000', 'Http://192.168.1.20 : 3000/'],
    ['https://192.168.1.20', 'https://192.168.1.20', '192.168.1.20:443'],
    ['https://203.0.113.7', '203.0.113.7'],
    ['http://localhost:3000', 'LOCALHOST:3000'],
    ['http://[fd00::1]:3000', '[FD00::1]:3000']
  ]) for (const text of texts) assert.deepEqual(parse_server_url(text), { server_url: expected_url }, text)
})

test('plain http is allowed only for private and loopback hosts', () => {
  for (const host of ['127.0.0.1', '10.1.2.3', '172.31.0.1', '100.64.0.1', '[::1]', 'nas', 'nas.local', 'nas.home.arpa']) {
    assert.deepEqual(parse_server_url(`http://${host}`), { server_url: `http://${host}` })
  }
  const public_names = ['example.test', '192.168.1.20.example.test', 'localhost.example.test']
  for (const host of [...public_names, '172.32.0.1', '[2001:db8::1]', '[::ffff:203.0.113.7]']) {
    assert.match(parse_server_url(`http://${host}`).error_message, /^Use https/, host)
  }
})

test('a malformed or ambiguous address is refused with its cause', () => {
  assert.match(parse_server_url('http://localhost@example.test').error_message, /user name/)
  for (const text of [
    '', 'my server', 'https://', 'https//example.test', 'http:/example.test', 'ftp://example.test', 'example..test',
    'example.test:0', 'example.test:65536',
    '192.168.1', '192.168.1.256', '010.0.0.1', '3405803783', '0xcb007107', '[1:2]', 'localhost\\.example.test', ' '.repeat(1_000_000)
  ]) assert.match(parse_server_url(text).error_message, /^Enter an address/, text)
})

test('an accepted address is stable, and a URL parser reads the same origin from it', () => {
  const fragment_arbitrary = fc.constantFrom(
    'http://', 'https://', 'nas', 'Example', '.test', '.', ':', '/', '10', '.0.0.1', '0x', '80', ' ', '@', '#', '-'
  )
  assert_property(fc.property(fc.array(fragment_arbitrary, { maxLength: 6 }), (fragments) => {
    const { server_url } = parse_server_url(fragments.join(''))
    fc.pre(server_url !== undefined)
    assert.deepEqual(parse_server_url(server_url), { server_url })
    assert.equal(server_url.split('/', 3).join('/'), new URL(server_url).origin)
  }), { run_count: 500 })
})
