/** Spread into `anEvent`'s last argument, or pass as it. */
export const remind = (offsetMinutes, delivery = 'notification') => ({
  reminder: { offsetMinutes, delivery },
});
