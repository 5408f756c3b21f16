const FUNCTION_OUTPUT_PREFIX = /^> {2}/;
const CLI_PROBLEM_PREFIX = /^(⚠|⬢|!|Error:)/;
const ROUTINE_SEVERITY = /"severity":"(DEBUG|INFO|NOTICE)"/;

/** Warnings that the CLI prints on a healthy run. */
const EXPECTED_WARNINGS = [
  /requested "node" version/,
  /will drop support for Java/,
  /Env variable override detected/,
  /canHandleCodeInApp is unsupported/,
  /has exited upon receiving signal: SIGINT/,
];

/** Whether `line` of the Firebase CLI's output is a warning or error that a developer should see. */
export function isProblemLine(line) {
  if (FUNCTION_OUTPUT_PREFIX.test(line)) return !ROUTINE_SEVERITY.test(line);
  return CLI_PROBLEM_PREFIX.test(line) && !EXPECTED_WARNINGS.some((pattern) => pattern.test(line));
}
