import { z } from 'zod';

/** What an imported event remembers of its file, beside its UID and its zone. */
export const sourceSchema = z.object({
  /** A hash of all that the file said of the event, which tells whether it has changed. */
  version: z.string(),
  /** A hash of its title, times, place and repeat, which finds it again under a new UID. */
  fingerprint: z.string().optional(),
  /** The one instance of a repeat that this event stands for: its first start, in UTC if zoned. */
  instance: z.string().optional(),
  /** If its repeat came in with all its dates, the time before which they were all brought in. */
  datesBefore: z.string().optional(),
  /** By instance, the version of each update to a series that came in a file of its own. */
  updates: z.record(z.string(), z.string()).optional(),
});

export type Source = z.infer<typeof sourceSchema>;
