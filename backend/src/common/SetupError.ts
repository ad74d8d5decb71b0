/** A fault in the operator's input or machine. The command prints its message, without a stack. */
export class SetupError extends Error {
  override readonly name = 'SetupError';
}
