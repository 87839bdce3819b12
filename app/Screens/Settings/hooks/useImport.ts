import type { ImportResult } from '@Ics/importCalendar';
import type { Pacing } from '@Ics/turns';
import type { Plan } from '@Planner/plan';
import { formatCount } from '@Planner/text/format';
import type { Ics } from '@Services/calendarCode';
import { pickCalendar } from '@Services/calendarFiles';
import { deviceContext } from '@Services/deviceContext';
import { messageOf, showFailure, showNotice } from '@Services/messages';
import { changePlan } from '@Store/actions/planActions';
import { reloadPlan, usePlanStore } from '@Store/planStore';
import { useState } from 'react';

import { type Job, useJob } from './useJob';

const NO_ROOM =
  'This calendar is too large for the storage that is left, so nothing was imported. Try a shorter date range.';

const REFUSED =
  'Nothing was imported. The phone would not store it, and may be full. Free some space and try again.';

interface Preview {
  text: string;
  /** The plan and the choice that `result` was worked out from. */
  basis: Plan;
  allDates: boolean;
  result: ImportResult;
}

interface Import {
  job: Job | null;
  preview: ImportResult | undefined;
  allDates: boolean;
  start: () => void;
  chooseAllDates: (allDates: boolean) => void;
  confirm: () => void;
  cancel: () => void;
}

function currentPlan(): Plan {
  reloadPlan();
  return usePlanStore.getState().plan;
}

function outcomeOf({ added, updated, unchanged, removed }: ImportResult): string {
  const imported = added + updated - unchanged;
  const gone = removed.length === 1 ? `“${removed[0]}”` : formatCount(removed.length, 'event');
  if (removed.length === 0) {
    return imported > 0 ? `Imported ${formatCount(imported, 'event')}` : 'Already up to date';
  }
  return imported > 0
    ? `Imported ${formatCount(imported, 'event')}, removed ${gone}`
    : `Removed ${gone}`;
}

function showWriteFailure(error: unknown): void {
  const cause = messageOf((error instanceof Error && error.cause) || error);
  if (/quota|no space|\bfull\b/i.test(cause)) showFailure(NO_ROOM);
  // MMKV says this of any write that fails, and gives no reason.
  else if (cause.includes('Failed to set value')) showFailure(REFUSED);
  else showFailure(`Nothing was imported. ${cause}`);
}

/** Pick, preview, confirm. Nothing is stored before the last step. */
export function useImport(): Import {
  const { job, run, cancel } = useJob();
  const [preview, setPreview] = useState<Preview | null>(null);
  const [chosen, setChosen] = useState(false);

  async function prepare(ics: Ics, text: string, allDates: boolean, pacing: Pacing): Promise<void> {
    const basis = currentPlan();
    const result = await ics.importCalendar(text, basis, deviceContext(), { ...pacing, allDates });
    if (!pacing.signal?.aborted) setPreview({ text, basis, allDates, result });
  }

  async function pick(): Promise<void> {
    const picked = await pickCalendar();
    if (!picked) return;
    setChosen(false);
    await run(async (ics, pacing) => {
      const bytes = await picked.readBytes(ics.MAX_FILE_BYTES);
      if (!bytes) throw new Error(ics.TOO_LARGE);
      const text = await ics.decodeCalendar(bytes, {
        ...pacing,
        onProgress: () => pacing.onProgress?.(0),
      });
      await prepare(ics, text, false, pacing);
    });
  }

  function chooseAllDates(allDates: boolean): void {
    setChosen(allDates);
    if (preview) void run((ics, pacing) => prepare(ics, preview.text, allDates, pacing));
  }

  function confirm(): void {
    if (!preview) return;
    const { basis, allDates, result } = preview;
    // Storing a result from an older plan would erase what was planned since.
    if (currentPlan() !== basis || allDates !== chosen) return chooseAllDates(chosen);
    setPreview(null);
    if (result.plan === basis) showNotice(outcomeOf(result));
    else changePlan(outcomeOf(result), () => result.plan, { onFailure: showWriteFailure });
  }

  return {
    job,
    preview: preview?.result,
    allDates: chosen,
    start: () => void pick().catch(showFailure),
    chooseAllDates,
    confirm,
    cancel: () => {
      cancel();
      setPreview(null);
    },
  };
}
