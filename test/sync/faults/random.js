import fc from 'fast-check';

/** Returns a random source whose values depend only on `seed`. */
export function createRandom(seed) {
  const [generate] = fc.sample(fc.noBias(fc.gen()), { seed, numRuns: 1 });
  const pickInteger = (min, max) => generate(fc.integer, { min, max });

  // `generate` compares its arguments deeply, so it receives indexes instead of the values.
  function pickValues(values, minLength) {
    const indexes = generate(fc.shuffledSubarray, [...values.keys()], { minLength });
    return indexes.map((index) => values[index]);
  }

  return {
    pickInteger,
    pickOne: (values) => values[pickInteger(0, values.length - 1)],
    pickSome: (values) => pickValues(values, 1),
    shuffle: (values) => pickValues(values, values.length),
  };
}
