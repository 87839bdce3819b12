import { clearCachedFiles } from '@Services/calendarFiles';
import { hideNotice, showFailure, showNotice } from '@Services/messages';
import { storage } from '@Services/storage';

import { useAccount } from '../accountStore';
import { openPlan } from '../planStore';
import { confirm } from '../promptStore';
import { reloadSettings } from '../settingsStore';
import { showNow } from '../viewStore';
import { PLAN_KEPT, signOut } from './accountActions';

const WHAT_GOES = 'Every event, category, reminder and setting on this device will be erased.';

/** The largest memory page that a phone has. */
const PAGE_BYTES = 16 * 1024;

/** `clearAll` and `trim` cut MMKV's file down to one page, but leave that page's bytes in it. */
function overwriteClearedStorage(): void {
  storage.set('filler', ' '.repeat(PAGE_BYTES));
  storage.clearAll();
}

/** Back to first run. Scheduled reminders and the widget follow the plan store by themselves. */
async function wipe(): Promise<void> {
  try {
    await signOut();
    storage.clearAll();
    openPlan();
    reloadSettings();
    showNow();
    hideNotice();
    overwriteClearedStorage();
    await clearCachedFiles();
  } catch (cause) {
    showFailure(new Error("Couldn't erase everything. Wipe again from Settings.", { cause }));
  }
}

export async function confirmAndWipe(): Promise<void> {
  const isConfirmed = await confirm({
    title: 'Wipe local data?',
    message: useAccount.getState().isGuest
      ? WHAT_GOES
      : `${WHAT_GOES} You will be signed out, and your account will remain.`,
    action: 'Wipe local data',
    erases: true,
  });
  if (isConfirmed) await wipe();
}

export async function offerWipeAfterDeletion(): Promise<void> {
  const isConfirmed = await confirm({
    title: 'Account deleted. Wipe local data too?',
    message: WHAT_GOES,
    action: 'Wipe local data',
    erases: true,
    cancelLabel: 'Keep my plan',
  });
  if (isConfirmed) await wipe();
  else showNotice(PLAN_KEPT);
}
