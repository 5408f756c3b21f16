/** An expected failure, reported as its one-line message without a stack trace. */
export class CommandError extends Error {}
