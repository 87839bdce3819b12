// The stable entry point to calendar files.
export { exportCalendar } from './export/exportCalendar';
export { importCalendar } from './importCalendar';
