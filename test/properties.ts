import fc from 'fast-check';

/** Checks a property with a fixed seed, so that a failure repeats. `SEED` tries other inputs. */
export const holdsFor = (arbitraries, check, numRuns = 300) =>
  fc.assert(fc.property(...arbitraries, check), {
    seed: Number(process.env.SEED ?? 2027),
    numRuns,
  });
