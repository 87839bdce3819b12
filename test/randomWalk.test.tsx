import { exportCalendar, importCalendar } from '@Ics/index';
import { FREQUENCIES } from '@Planner/plan';
import { occurrencesBetween } from '@Planner/repeat/occurrences';
import { formatLongDate } from '@Planner/text/format';
import { shiftSpan, toDay, toMinute, toTimes } from '@Planner/time/days';
import { deviceContext } from '@Services/deviceContext';
import { saveChanges, saveNewEvent } from '@Store/actions/draftActions';
import { confirmAndDelete } from '@Store/actions/occurrenceActions';
import { changePlan } from '@Store/actions/planActions';
import { usePlanStore } from '@Store/planStore';
import { usePrompt } from '@Store/promptStore';
import { readPlan } from '@Store/storage/planStorage';
import { showNow } from '@Store/viewStore';
import { act, render, screen, within } from '@testing-library/react-native';
import fc from 'fast-check';
import { Platform, StyleSheet } from 'react-native';

import { App } from '../App';
import { armedReminders, launchBackground, synced } from './background';
import { dialPoint, pan } from './dialGestures';
import { phone } from './phone';
import { anEvent, repeat } from './plans';
import { SEED } from './properties';
import { remind } from './reminders';
import { press, renderApp, settle, storedPlan } from './renderApp';

const [TODAY, TOMORROW] = ['2027-01-06', '2027-01-07'];
const ROWS_IN_VIEW = 7;
const nowMinute = () => Math.floor(Date.now() / 60_000);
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

let backup;

const STEPS = {
  create({ pick, minutes, freq }, index) {
    const startMinute = toMinute(`${TODAY}T12:00`) + minutes;
    const { startAt, endAt } = toTimes({
      startMinute,
      endMinute: startMinute + 30 + (pick % 9) * 30,
    });
    const recurrence = freq && repeat(freq, { count: 4 });
    act(
      () =>
        void saveNewEvent(
          anEvent(`E${index}`, startAt, endAt, { recurrence, ...remind(pick % 60) }),
          {},
        ),
    );
  },
  async drag(step) {
    const arcs = screen.queryAllByLabelText(/, lane \d/);
    if (arcs.length === 0) return;
    const { marginLeft, marginTop, width } = StyleSheet.flatten(
      arcs[step.pick % arcs.length].props.style,
    );
    const [x, y] = [marginLeft + width / 2, marginTop + width / 2];
    const from = (Math.atan2(x, -y) * 180) / Math.PI;
    await pan(
      'dial-hold',
      [0, 1, 2, 3, 4].map((part) => dialPoint(from + (step.minutes / 16) * part, Math.hypot(x, y))),
    );
    await answerAnyPrompt(step);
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
  async undo() {
    const { previous } = usePlanStore.getState();
    if (!screen.queryByRole('button', { name: 'Undo' })) return;
    await press('Undo');
    expect(storedPlan()).toEqual(previous);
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
    usePlanStore.setState({ ...readPlan(), previous: null });
    render(<App />);
    await launchBackground();
  },
};

async function expectAllToAgree() {
  act(showNow);
  await synced();
  const today = between(TODAY, TOMORROW);
  const arcs = screen
    .queryAllByLabelText(/, lane \d/)
    .map((arc) => labelOf(arc).split(', lane')[0]);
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
      new Date((startMinute - reminder.offsetMinutes) * 60_000).toISOString(),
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
    kind: fc.constantFrom('create', 'drag', ...Object.keys(STEPS)),
    pick: fc.nat(999),
    minutes: fc.integer({ min: -160, max: 160 }).map((steps) => steps * 5),
    freq: fc.constantFrom(null, 'daily', ...FREQUENCIES),
  });
  const steps = fc.sample(fc.noBias(anyStep), { seed: SEED, numRuns: 45 });
  await renderApp();
  await launchBackground();

  const plans = new Set();
  for (const [index, step] of steps.entries()) {
    await STEPS[index < 3 ? 'create' : step.kind](step, index);
    await expectAllToAgree();
    plans.add(JSON.stringify(storedPlan()));
  }
  expect(plans.size).toBeGreaterThan(15);
}, 180_000);
