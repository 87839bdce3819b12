import * as turns from '@Ics/turns';
import { keepLocalCopy, pick as pickFile } from '@react-native-documents/picker';
import { storage } from '@Services/storage';
import { commit } from '@Store/planStore';
import { vcalendar, vevent } from '@test/calendars';
import { pick } from '@test/editor';
import { anEvent, aPlan } from '@test/plans';
import { press, renderApp, settle, storedPlan } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';

const FILE = vcalendar(vevent('UID:a | SUMMARY:Café | DTSTART:20270107T100000'));
const GYM = anEvent('Gym', '2027-01-06T14:00', '15:00');
const { files } = BlobUtil.fs;
const titles = () => storedPlan().events.map(({ title }) => title);

async function importFile(bytes, size = null) {
  files.set('/app cache/copy/planner-import.ics', bytes);
  pickFile.mockResolvedValue([{ uri: 'content://calendar', size }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///app%20cache/copy/planner-import.ics' },
  ]);
  await press(/^Import \.ics/);
  await settle();
}

beforeEach(async () => {
  files.clear();
  jest.clearAllMocks();
  await renderApp({ plan: aPlan([GYM]) });
  await press('Settings', 'tab');
});

test('a picked file is previewed, stored on Confirm, and its copy is removed', async () => {
  await importFile(Buffer.from(FILE));
  expect(screen.getByText('1 new, 0 updated, 0 simplified, 0 skipped')).toBeOnTheScreen();
  expect([titles(), files.size]).toEqual([['Gym'], 0]);
  await press('Confirm');
  expect(titles()).toEqual(['Gym', 'Café']);
});

test('a phone reads the character sets that its own decoder lacks', async () => {
  const summary = 'SUMMARY;ENCODING=QUOTED-PRINTABLE;CHARSET=ISO-8859-1:Gr=FCn';
  await importFile(Buffer.from(vcalendar(vevent(`${summary} | DTSTART:20270107`))));
  await press('Confirm');
  expect(titles()).toEqual(['Gym', 'Grün']);
});

test('a change made since the preview is not erased', async () => {
  await importFile(Buffer.from(FILE));
  act(() => void commit((plan) => ({ ...plan, events: [{ ...GYM, title: 'Swim' }] })));
  await press('Confirm');
  await settle();
  await press('Confirm');
  expect(titles()).toEqual(['Swim', 'Café']);
});

test.each([[6_000_000], [null]])(
  'a file over 5 MB, of reported size %s, is refused unread',
  async (size) => {
    await importFile(Buffer.alloc(6_000_000), size);
    expect(screen.getByTestId('message')).toHaveTextContent(/over 5 MB/);
    expect(BlobUtil.fs.readFile).not.toHaveBeenCalled();
  },
);

test('cancelling the picker says nothing', async () => {
  pickFile.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  await press(/^Import \.ics/);
  expect(screen.queryByTestId('message')).toBeNull();
});

test('a range is shared as a file named for today, once it holds an event', async () => {
  await press('Export a date range');
  await settle();
  await pick('From', '2027-01-07');
  await press('Export');
  await settle();
  expect(screen.getByTestId('message')).toHaveTextContent(/no events to export/);

  await press('Export a date range');
  await settle();
  await press('Export');
  await settle();
  expect(shareAsync.mock.calls).toEqual([
    ['file:///app%20cache/planner-exports/planner-2027-01-06.ics', { mimeType: 'text/calendar' }],
  ]);
  expect(String([...files.values()])).toContain('SUMMARY:Gym');
});

test('the switch is off at first, and brings in all the dates of a simplified repeat', async () => {
  const lines =
    'UID:a | SUMMARY:Club | DTSTART:20270105T100000 | RRULE:FREQ=MONTHLY;BYDAY=1TU;COUNT=3';
  await importFile(Buffer.from(vcalendar(vevent(lines))));
  expect(screen.getByText('1 new, 0 updated, 1 simplified, 0 skipped')).toBeOnTheScreen();
  fireEvent(screen.getByLabelText('Bring in all their dates'), 'valueChange', true);
  await settle();
  await press('Confirm');
  expect(titles()).toEqual(['Gym', 'Club', 'Club', 'Club']);
});

test('a cancellation says what it removed', async () => {
  await importFile(Buffer.from(vcalendar('METHOD:CANCEL', vevent('UID:Gym'))));
  await press('Confirm');
  expect(screen.getByTestId('message')).toHaveTextContent(/Removed “Gym”/);
  expect(titles()).toEqual([]);
});

test.each([
  ['The file is read-only.', /Nothing was imported.*read-only/],
  [
    'MMKV.set(...): Failed to set value for key "plan.events.3"!',
    /Nothing was imported.*may be full/,
  ],
])('a write that fails with “%s” gives its cause', async (cause, message) => {
  await importFile(Buffer.from(FILE));
  const write = jest.spyOn(storage, 'set').mockImplementation(() => {
    throw new Error(cause);
  });
  await press('Confirm');
  write.mockRestore();
  expect(screen.getByTestId('message')).toHaveTextContent(message);
  expect(titles()).toEqual(['Gym']);
});

test.each([[() => importFile(Buffer.from(FILE))], [() => press(/^Export \.ics/)]])(
  'work that takes over a second shows its progress, and can be cancelled (%#)',
  async (start) => {
    const { inTurns } = turns;
    let pause;
    jest.spyOn(turns, 'inTurns').mockImplementationOnce(async (work, { onProgress }) => {
      await new Promise((resume) => (pause = { onProgress, resume }));
      return inTurns(work);
    });
    await start();
    await settle();
    act(() => jest.advanceTimersByTime(1000));
    expect(screen.queryByRole('progressbar', { name: 'Progress' })).toBeNull();
    act(() => pause.onProgress(0.5));
    expect(screen.getByRole('progressbar', { name: 'Progress' })).toBeOnTheScreen();

    await press('Cancel');
    await act(async () => pause.resume());
    await settle();
    expect([screen.queryByText('Confirm'), shareAsync.mock.calls]).toEqual([null, []]);
    expect(screen.queryByTestId('message')).toBeNull();
  },
);
