/** A fault that whoever runs the server can put right. The CLI prints it without a stack. */
export class OperatorError extends Error {
  override name = 'OperatorError'

  static from(whatFailed: string, cause: unknown): OperatorError {
    // A connection that fails on every address of a host has a code but no message.
    const { message, code } = cause as NodeJS.ErrnoException
    return new OperatorError(`${whatFailed}: ${message || code}`, { cause })
  }
}
