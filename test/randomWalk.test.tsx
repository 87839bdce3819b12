import { exportCalendar, importCalendar } from '@Ics/index';
import { FREQUENCIES } from '@Planner/plan';
import { takesChosenDays } from '@Planner/repeat/cadence';
import { occurrencesBetween } from '@Planner/repeat/occurrences';
import { formatLongDate } from '@Planner/text/format';
import { shiftSpan, toDay, toMinute, toTimes } from '@Planner/time/days';
import { deviceContext } from '@Services/deviceContext';
import { saveChanges, saveNewEvent } from '@Store/actions/draftActions';
import { confirmAndDelete } from '@Store/actions/occurrenceActions';
import { changePlan } from '@Store/actions/planActions';
import { lastChange, openPlan, usePlanStore } from '@Store/planStore';
import { usePrompt } from '@Store/promptStore';
import { showNow } from '@Store/viewStore';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import fc from 'fast-check';
import { Platform, StyleSheet } from 'react-native';

import { App } from '../App';
import { armedReminders, launchBackground, leaveAndReturn, synced } from './background';
import { dialPoint, pan } from './dialGestures';
import { phone, setZone } from './phone';
import { anEvent, aPlan, repeat } from './plans';
import { SEED } from './properties';
import { remind } from './reminders';
import { press, renderApp, settle, storedPlan } from './renderApp';

const [TODAY, TOMORROW] = ['2027-01-06', '2027-01-07'];
const ROWS_IN_VIEW = 7;
/** Minutes ahead of UTC in January. It is 6 January in each of them throughout the walk. */
const ZONES = { 'Europe/London': 0, 'America/New_York': -300, 'Asia/Kolkata': 330 };
const START = aPlan([
  anEvent('Call', '2027-01-04T09:00', '10:00', {
    recurrence: repeat('daily', { count: 5 }),
    timeZone: 'America/New_York',
    ...remind(5),
  }),
]);
const zoneOffset = () => ZONES[getCalendars()[0].timeZone];
const nowMinute = () => Math.floor(Date.now() / 60_000) + zoneOffset();
const records = ({ events, exceptions, categories }) => ({ events, exceptions, categories });
const between = (from, to) => occurrencesBetween(storedPlan(), from, to);
const times = ({ startAt, endAt }) => `${startAt.slice(11)} to ${endAt.slice(11)}`;
const labelOf = (element) => element.props.accessibilityLabel ?? element.props['aria-label'];
// The list recycles its cells, so their order on the screen is not their order in the tree.
const topOf = (element) =>
  element ? (StyleSheet.flatten(element.props.style)?.top ?? topOf(element.parent)) : 0;
const cardLabels = (scope, testId) =>
  scope
    .queryAllByTestId(testId)
    .sort((a, b) => topOf(a) - topOf(b))
    .map((card) => labelOf(within(card).getAllByRole('button')[0]));

async function answerAnyPrompt({ pick }) {
  await settle();
  const { prompt } = usePrompt.getState();
  if (prompt) act(() => prompt.answer(pick % prompt.options.length));
  await settle();
}

function someOccurrence({ pick }) {
  const near = between('2027-01-05', '2027-01-09');
  return near[pick % near.length];
}

const arcLabels = () => screen.queryAllByLabelText(/, lane \d/);

function centreOf(arc) {
  const { marginLeft, marginTop, width } = StyleSheet.flatten(arc.props.style);
  const [x, y] = [marginLeft + width / 2, marginTop + width / 2];
  return { degrees: (Math.atan2(x, -y) * 180) / Math.PI, radius: Math.hypot(x, y) };
}

async function dragBy(arc, turn, step) {
  const { degrees, radius } = centreOf(arc);
  const points = [0, 1, 2, 3, 4].map((part) => dialPoint(degrees + (turn / 4) * part, radius));
  await pan('dial-hold', points);
  await answerAnyPrompt(step);
}

/** Presses a button if it is there to be pressed, and notes that the walk came by it. */
async function pressIfOffered(name, kind) {
  if (!screen.queryByRole('button', { name, disabled: false })) return false;
  await press(name);
  reached.add(kind);
  return true;
}

const reached = new Set();
let backup;

const STEPS = {
  create({ pick, minutes, freq }, index) {
    const startMinute = toMinute(`${TODAY}T12:00`) + minutes;
    const { startAt, endAt } = toTimes({
      startMinute,
      endMinute: startMinute + 30 + (pick % 9) * 30,
    });
    const days = [1, 2, 3, 4, 5, 6, 7].filter((weekday) => pick & (1 << weekday));
    const hasDays = freq && takesChosenDays(freq) && days.length > 0;
    if (hasDays) reached.add('chosen days');
    const recurrence = freq && { ...repeat(freq, { count: 4 }), ...(hasDays && { days }) };
    act(
      () =>
        void saveNewEvent(
          anEvent(`E${index}`, startAt, endAt, { recurrence, ...remind(pick % 60) }),
          {},
        ),
    );
  },
  async drag(step) {
    const arcs = arcLabels();
    if (arcs.length > 0) await dragBy(arcs[step.pick % arcs.length], step.minutes / 4, step);
  },
  async dropOnAnother(step) {
    const arcs = arcLabels();
    if (arcs.length < 2) return;
    const [arc, other] = [0, 1].map((next) => arcs[(step.pick + next) % arcs.length]);
    const turn = ((centreOf(other).degrees - centreOf(arc).degrees + 540) % 360) - 180;
    const before = records(storedPlan());
    await dragBy(arc, turn + 5, step);
    const message = screen.queryByTestId('message');
    const offers = message ? within(message).queryAllByText(/^(Push|Shorten|Swap) /) : [];
    if (offers.length === 0) return;
    const dropped = records(storedPlan());
    fireEvent.press(offers[step.pick % offers.length]);
    await settle();
    expect(records(storedPlan())).not.toEqual(dropped);
    // One Undo takes back the drop with its offer.
    expect(records(lastChange().before)).toEqual(before);
    reached.add('offer');
  },
  async edit(step, index) {
    const target = someOccurrence(step);
    if (!target) return;
    act(
      () =>
        void saveChanges(
          target,
          { title: `R${index}`, ...toTimes(shiftSpan(target, step.minutes)) },
          {},
        ),
    );
    await answerAnyPrompt(step);
  },
  async remove(step) {
    const target = someOccurrence(step);
    if (target) act(() => void confirmAndDelete(target));
    await answerAnyPrompt(step);
  },
  async undo({ pick }) {
    const step = lastChange();
    if (!(await pressIfOffered('Undo last change', 'undo'))) return;
    expect(records(storedPlan())).toEqual(records(step.before));
    if (pick % 3 > 0) await STEPS.redo();
  },
  async redo() {
    const step = usePlanStore.getState().redoSteps.at(-1);
    if (!(await pressIfOffered('Redo last change', 'redo'))) return;
    expect(records(storedPlan())).toEqual(records(step.after));
  },
  async travel({ pick }) {
    const others = Object.keys(ZONES).filter((zone) => ZONES[zone] !== zoneOffset());
    const before = records(storedPlan());
    await leaveAndReturn(() => setZone(others[pick % others.length]));
    expect(records(storedPlan())).toEqual(before);
    reached.add('travel');
  },
  async import() {
    if (backup) {
      const { plan } = await importCalendar(backup, storedPlan(), deviceContext());
      act(() => void changePlan('Imported', () => plan));
    }
    backup =
      !backup && storedPlan().events.length > 0 && exportCalendar(storedPlan(), deviceContext());
  },
  async reload() {
    screen.unmount();
    openPlan();
    render(<App />);
    await launchBackground();
  },
};

async function expectAllToAgree() {
  act(showNow);
  await synced();
  const today = between(TODAY, TOMORROW);
  const arcs = arcLabels().map((arc) => labelOf(arc).split(', lane')[0]);
  expect(arcs.sort()).toEqual(today.map((one) => `${one.title}, ${times(one)}`).sort());

  const week = between(TODAY, '2027-01-14').filter(({ endMinute }) => endMinute > nowMinute());
  const upcoming = within(screen.getByTestId('upcoming'));
  expect(
    upcoming.getByText(week.length > 0 ? `See all ${week.length}` : 'No upcoming events'),
  ).toBeTruthy();
  for (const label of cardLabels(upcoming, 'upcoming-card')) {
    expect(
      week.some((one) => label.startsWith(`${one.title},`) && label.includes(times(one))),
    ).toBe(true);
  }

  await press('Agenda', 'tab');
  // It opens at now, with the finished events above.
  fireEvent.scroll(screen.getByTestId('agenda-list'), {
    nativeEvent: { contentOffset: { x: 0, y: 0 } },
  });
  await settle();
  const date = formatLongDate(toDay(TODAY), toDay(TODAY));
  const rows = cardLabels(screen, 'agenda-row').filter((label) => label.includes(date));
  expect(
    rows.map((label) => `${label.split(',')[0]} ${/\d\d:\d\d to \d\d:\d\d/.exec(label)}`),
  ).toEqual(
    today.slice(0, Math.max(rows.length, ROWS_IN_VIEW)).map((one) => `${one.title} ${times(one)}`),
  );
  await press('Clock', 'tab');

  const due = between(TODAY, '2027-01-21')
    .filter(({ startMinute }) => startMinute <= nowMinute() + 14 * 1440)
    .map(({ title, startMinute, reminder }) => [
      title,
      new Date((startMinute - zoneOffset() - reminder.offsetMinutes) * 60_000).toISOString(),
    ]);
  const isAhead = ([, instant]) => Date.parse(instant) > Date.now();
  expect(armedReminders().filter(isAhead).sort()).toEqual(due.filter(isAhead).sort());

  if (Platform.OS !== 'android') return;
  const lines = phone.widgetLines();
  expect(lines[0]).toBe(
    week.find(({ startMinute }) => startMinute > nowMinute())?.title ?? 'Nothing next',
  );
  expect(lines.at(-1)).toMatch(new RegExp(`^${today.length} events? today$`));
}

test('after each step of a random walk, the dial, Upcoming, the Agenda, the reminders and the widget agree', async () => {
  const anyStep = fc.record({
    kind: fc.constantFrom('create', 'create', 'dropOnAnother', 'undo', ...Object.keys(STEPS)),
    pick: fc.nat(999),
    minutes: fc.integer({ min: -160, max: 160 }).map((steps) => steps * 5),
    freq: fc.constantFrom(null, 'daily', ...FREQUENCIES),
  });
  const steps = fc.sample(fc.noBias(anyStep), { seed: SEED, numRuns: 60 });
  await renderApp({ plan: START });
  await launchBackground();

  const plans = new Set();
  for (const [index, step] of steps.entries()) {
    await STEPS[index < 3 ? 'create' : step.kind](step, index);
    await expectAllToAgree();
    plans.add(JSON.stringify(storedPlan()));
  }
  expect(plans.size).toBeGreaterThan(20);
  expect([...reached].sort()).toEqual(['chosen days', 'offer', 'redo', 'travel', 'undo']);
}, 300_000);
