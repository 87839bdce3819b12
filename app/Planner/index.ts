// The stable entry point to the rules. Inside the app, import from each module directly.
export { deleteOccurrence, editOccurrence } from './edit/edits';
export { occurrencesBetween } from './repeat/occurrences';
export type {
  Category,
  Context,
  Occurrence,
  Plan,
  PlannerEvent,
  Scope,
  SeriesException,
} from './plan';
