/** moment-timezone with its whole history, apart from the copy that the app loads. */
export let moment;
jest.isolateModules(() => (moment = jest.requireActual('moment-timezone')));
