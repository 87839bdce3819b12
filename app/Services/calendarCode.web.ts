import type { CalendarCode } from './calendarCode';

/** Metro's: it downloads what `import()` would, and does not run it. */
declare function __prefetchImport(path: string): void;

const AFTER_LAUNCH_MS = 5000;
const NOT_DOWNLOADED = 'Calendar files need a connection the first time. Connect and try again.';

export const calendarCode: CalendarCode = {
  load: () =>
    import('@Ics/index').catch((cause: unknown) => {
      throw new Error(NOT_DOWNLOADED, { cause });
    }),
  // So that a tab which goes offline can still import and export.
  downloadSoon: () => {
    const timer = setTimeout(() => __prefetchImport('@Ics/index'), AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  },
};
