import { z } from 'zod';

/** What an imported event remembers of its file, beside its UID. */
export const sourceSchema = z.object({
  /** The one instance of a repeat that this event stands for. */
  instance: z.string().optional(),
  /** Changes whenever the file's event does. */
  version: z.string(),
});
