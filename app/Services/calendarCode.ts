import type * as ics from '@Ics/index';

export type Ics = typeof ics;

/** The calendar-file code and its libraries, which a launch does without. */
export interface CalendarCode {
  load: () => Promise<Ics>;
  /** Where it is not installed with the app. The returned function calls that off. */
  downloadSoon?: () => () => void;
}

export const calendarCode: CalendarCode = {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would run at launch.
  load: async () => require('@Ics/index') as Ics,
};
