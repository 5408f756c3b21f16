// Covers the cold start of a Functions worker on a two-core machine.
jest.setTimeout(120_000);
