// The stable entry point to calendar files.
export { exportCalendar } from './exportCalendar';
export { importCalendar } from './importCalendar';
