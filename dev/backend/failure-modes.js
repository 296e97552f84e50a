// The failures that the stand-in backend simulates. The dev panel imports the labels.

const DELAY_MS = 3000
const CAPTIVE_PORTAL_PAGE = '<!doctype html><title>Sign in to this network</title>'

const create_error_hook = ({ status_code, code }) => (request, reply) =>
  reply.code(status_code).send({ code, message: 'Simulated failure' })

/** `handle_request` is an `onRequest` hook; a request that it neither answers nor hijacks goes on to its route. */
export const BACKEND_MODES = {
  normal: { label: 'Normal', handle_request: () => {} },
  delay: { label: 'Delay (3 s)', handle_request: () => new Promise((resolve) => setTimeout(resolve, DELAY_MS)) },
  timeout: { label: 'Timeout', handle_request: (request, reply) => { reply.hijack() } },
  error: { label: 'Error (503)', handle_request: create_error_hook({ status_code: 503, code: 'unavailable' }) },
  refusal: { label: 'Refusal (429)', handle_request: create_error_hook({ status_code: 429, code: 'rate_limited' }) },
  garbage: { label: 'Garbage', handle_request: (request, reply) => reply.type('text/html').send(CAPTIVE_PORTAL_PAGE) }
}
