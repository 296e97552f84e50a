/** An expected failure whose `message` is written for the listener and is shown unchanged. */
export class UserError extends Error {
  constructor ({ code, message, cause }) {
    super(message, { cause })
    this.name = 'UserError'
    this.code = code
  }
}

const NO_SPACE_MESSAGE = 'This device is out of storage space. Free some up and try again.'
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.'

/** Returns the text to show for any thrown value, without technical detail. */
export const get_user_message = (error) => {
  if (error instanceof UserError) return error.message
  return error?.code === 'no_space' ? NO_SPACE_MESSAGE : UNEXPECTED_ERROR_MESSAGE
}
