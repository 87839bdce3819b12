/** Runs one step of background work, whose failure must not stop the next. Says if it worked. */
export async function attempt(step: () => unknown): Promise<boolean> {
  try {
    await step();
    return true;
  } catch (error) {
    console.warn('A background step failed.', error);
    return false;
  }
}
