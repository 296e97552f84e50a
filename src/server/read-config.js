// The server's environment variables.

import { z } from 'zod'

const build_integer_schema = ({ min, max }) => {
  const message = `must be an integer from ${min} to ${max}`
  return z.coerce.number(message).int(message).min(min, message).max(max, message)
}

const proxy_schema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')])

const is_proxy_list = (text) => text.split(',').every((entry) => proxy_schema.safeParse(entry.trim()).success)

const environment_schema = z.object({
  DATABASE_URL: z.string('is required: set it to a PostgreSQL address such as postgres://user:password@host:5432/flyleaf')
    .regex(/^postgres(ql)?:\/\//i, 'must start with postgres://'),
  // Exposing the server beyond this machine is an explicit choice.
  HOST: z.string().default('127.0.0.1'),
  PORT: build_integer_schema({ min: 0, max: 65_535 }).default(3000),
  RATE_LIMIT_PER_MINUTE: build_integer_schema({ min: 1, max: Number.MAX_SAFE_INTEGER }).optional(),
  TRUSTED_PROXIES: z.string().refine(is_proxy_list, 'must list IP addresses or CIDR ranges').optional()
})

/** Throws an error whose one-line message names the first invalid variable. An empty variable counts as unset. */
export const read_config = (environment) => {
  const variables = Object.keys(environment_schema.shape).map((name) => [name, environment[name]?.trim() || undefined])
  const { data, error } = environment_schema.safeParse(Object.fromEntries(variables))
  if (error) throw new Error(`${error.issues[0].path[0]} ${error.issues[0].message}`)
  return Object.fromEntries(Object.entries(data).map(([name, value]) => [name.toLowerCase(), value]))
}
