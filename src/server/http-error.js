// Request validation, and the `{ code, message }` format of every error response.

/** An expected failure. `message` is sent to the client and never logged. */
export class HttpError extends Error {
  constructor ({ status_code, code, message }) {
    super(message)
    this.name = 'HttpError'
    this.status_code = status_code
    this.code = code
  }
}

const MAX_FIELD_PATH_LENGTH = 100
const STACK_FRAME_PATTERN = /(?<=^ {4}at ).+:\d+:\d+\)?$/gm

export const create_invalid_request_error = (message) => new HttpError({ status_code: 400, code: 'invalid_request', message })

export const create_unavailable_error = () =>
  new HttpError({ status_code: 503, code: 'unavailable', message: 'The service is unavailable; retry later' })

/** Returns `value` parsed by the zod `schema`, or throws a 400 error that names the first invalid field. */
export const parse_input = ({ schema, value }) => {
  const result = schema.safeParse(value)
  if (result.success) return result.data
  const [{ path, message, issues: key_issues }] = result.error.issues
  const field_path = path.join('.').slice(0, MAX_FIELD_PATH_LENGTH) || 'body'
  throw create_invalid_request_error(`${field_path}: ${key_issues?.[0].message ?? message}`)
}

/** Omits `error.message`, in which PostgreSQL can quote a parameter such as search text. */
const describe_error = (error) => ({ name: error.name, code: error.code, stack_frames: error.stack?.match(STACK_FRAME_PATTERN) })

const convert_error = ({ error, request }) => {
  if (error instanceof HttpError) return error
  if (error.statusCode === 413) {
    return new HttpError({ status_code: 413, code: 'body_too_large', message: `The body exceeds ${request.routeOptions.bodyLimit} bytes` })
  }
  if (error.statusCode >= 400 && error.statusCode < 500) return create_invalid_request_error(error.message)
  request.log.error({ method: request.method, route: request.routeOptions.url, error: describe_error(error) }, 'Request failed')
  return create_unavailable_error()
}

/** Fastify's error handler. */
export const send_error = (error, request, reply) => {
  const { status_code, code, message } = convert_error({ error, request })
  return reply.code(status_code).send({ code, message })
}
