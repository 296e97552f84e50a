// Parses a server address as people type it. React Native's `URL` neither validates nor normalizes.

import ipaddr from 'ipaddr.js'

import { UserError } from '#app/common/user-error.js'

const MAX_ADDRESS_LENGTH = 500
const MAX_PORT = 65_535
const DEFAULT_PORTS = { http: 80, https: 443 }

const ADDRESS_PATTERN = /^(?:(https?):\/\/)?(\[[\da-f:.]+\]|[\w.-]+)(?::(\d{1,5}))?(\/[\w./~%-]*)?(?:[?#].*)?$/i
const HOST_NAME_PATTERN = /^\w([\w-]*\w)?(\.\w([\w-]*\w)?)*$/
/** URL parsers read such a host as IPv4, also in octal, hexadecimal and shortened forms. */
const NUMERIC_HOST_PATTERN = /(^|\.)(\d+|0x[\da-f]*)$/
/** A single label, or a suffix that public DNS does not delegate. */
const PRIVATE_NAME_PATTERN = /^[^.]+$|\.(localhost|local|lan|home|home\.arpa|internal)$/
/** Overlay networks such as Tailscale use the carrier-grade NAT range. */
const PRIVATE_RANGES = ['loopback', 'private', 'uniqueLocal', 'carrierGradeNat']

const INVALID_MESSAGE = 'Enter an address such as books.example.com or 192.168.1.20:3000.'
const CREDENTIALS_MESSAGE = 'Enter the address without a user name or password.'
const INSECURE_MESSAGE = 'Use https:// for this server. Plain http:// works only on your own network.'

/** Returns `private`, `public` or `invalid`. */
const classify_host = (host) => {
  const is_ipv6 = host.startsWith('[')
  if (is_ipv6 || NUMERIC_HOST_PATTERN.test(host)) {
    const address = is_ipv6 ? host.slice(1, -1) : host
    if (!(is_ipv6 ? ipaddr.IPv6.isValid(address) : ipaddr.IPv4.isValidFourPartDecimal(address))) return 'invalid'
    return PRIVATE_RANGES.includes(ipaddr.process(address).range()) ? 'private' : 'public'
  }
  if (!HOST_NAME_PATTERN.test(host)) return 'invalid'
  return PRIVATE_NAME_PATTERN.test(host) ? 'private' : 'public'
}

/**
 * Returns `{ server_url }` in canonical form, without a trailing slash, or `{ error_message }` for the listener.
 * Without a scheme, a private host gets http, unless its port is 443, and a public host gets https.
 */
export const parse_server_url = (text) => {
  if (text.length > MAX_ADDRESS_LENGTH) return { error_message: INVALID_MESSAGE }
  // Phone keyboards insert a space after punctuation, and pasted text carries invisible format characters.
  const address = text.normalize('NFKC').replace(/\p{Cf}/gu, '').trim().replace(/\s*([.:/])\s*/g, '$1')
  const match = ADDRESS_PATTERN.exec(address)
  if (match === null) return { error_message: address.includes('@') ? CREDENTIALS_MESSAGE : INVALID_MESSAGE }

  const [, typed_scheme, typed_host, typed_port, path = ''] = match
  const host = typed_host.toLowerCase().replace(/\.$/, '')
  const host_kind = classify_host(host)
  const port = typed_port === undefined ? null : Number(typed_port)
  const is_mistyped_scheme = /^https?$/.test(host)
  if (host_kind === 'invalid' || is_mistyped_scheme || port === 0 || port > MAX_PORT) return { error_message: INVALID_MESSAGE }

  const scheme = typed_scheme?.toLowerCase() ?? (host_kind === 'private' && port !== DEFAULT_PORTS.https ? 'http' : 'https')
  if (scheme === 'http' && host_kind === 'public') return { error_message: INSECURE_MESSAGE }
  const port_suffix = port === null || port === DEFAULT_PORTS[scheme] ? '' : `:${port}`
  return { server_url: `${scheme}://${host}${port_suffix}${path.replace(/\/+$/, '')}` }
}

/** Stores the typed `address_text` as the server address. Empty text returns to the address of the build configuration. */
export const set_server_address = ({ storage, address_text }) => {
  const { server_url = null, error_message } = address_text.trim() === '' ? {} : parse_server_url(address_text)
  if (error_message) throw new UserError({ code: 'invalid_server_address', message: error_message })
  storage.settings.patch({ serverUrl: server_url })
}
