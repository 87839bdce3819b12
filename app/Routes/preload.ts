import { Sheet } from '@Components/Sheet';
import { Agenda } from '@Screens/Agenda/Agenda';
import { Details } from '@Screens/Details/Details';
import { Editor } from '@Screens/Editor/Editor';
import { Settings } from '@Screens/Settings/Settings';
import { Upcoming } from '@Screens/Upcoming/Upcoming';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Leaves room between two loads for a frame and a tap. */
const PAUSE_MS = 50;

// Here naming an import is what runs its module: see metro.config.js. The likeliest tap is first.
const LOADS = [
  () => Details,
  () => Editor,
  () => KeyboardAwareScrollView,
  () => Sheet,
  () => Upcoming,
  () => Agenda,
  () => Settings,
];

/** Runs the code that the launch left out, a piece at a time, so that no first tap waits for it. */
export function preloadScreens(): () => void {
  const loadFrom = (index: number): ReturnType<typeof setTimeout> =>
    setTimeout(() => {
      LOADS[index]?.();
      if (index + 1 < LOADS.length) timer = loadFrom(index + 1);
    }, PAUSE_MS);
  let timer = loadFrom(0);
  return () => clearTimeout(timer);
}
