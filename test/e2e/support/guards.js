const NON_LOOPBACK_URL = /^https?:\/\/(?!(127\.0\.0\.1|localhost)(:\d+)?\/)/;

/**
 * Appends to `failures` each uncaught page error of `context`, and each console error that
 * `expectedConsoleError` does not match. A request that is not to loopback is aborted, which the
 * browser reports as a console error.
 */
export async function guardContext(context, { expectedConsoleError, failures }) {
  context.on('weberror', (webError) => failures.push(`Uncaught error: ${webError.error()}`));
  context.on('console', (message) => {
    const text = `Console error: ${message.text()} (${message.location().url})`;
    if (message.type() === 'error' && !expectedConsoleError?.test(text)) failures.push(text);
  });
  await context.route(NON_LOOPBACK_URL, (route) => route.abort());
}
