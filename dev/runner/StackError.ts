/** A failure whose message is enough to act on, so it is printed without a stack trace. */
export class StackError extends Error {}

export class PrerequisiteError extends StackError {}
