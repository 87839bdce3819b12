import fc from 'fast-check';

/** Fixed, so that a failure repeats. Set it in the environment to try other inputs. */
export const SEED = Number(process.env.SEED ?? 2027);

export const holdsFor = (arbitraries, check, numRuns = 300) =>
  fc.assert(fc.property(...arbitraries, check), { seed: SEED, numRuns });
