import { importCalendar, type ImportResult } from '@Ics/importCalendar';
import type { Plan } from '@Planner/plan';
import { formatCount } from '@Planner/text/format';
import { pickCalendar } from '@Services/calendarFiles';
import { deviceContext } from '@Services/deviceContext';
import { showFailure } from '@Services/messages';
import { changePlan } from '@Store/actions/planActions';
import { reloadPlan, usePlanStore } from '@Store/planStore';
import { useState } from 'react';

const TOO_LARGE =
  'This calendar is too large for the storage that is left, so nothing was imported. Try a shorter date range.';

interface Preview {
  text: string;
  /** The plan that `result` was worked out from. */
  basis: Plan;
  result: ImportResult;
}

interface Import {
  isReading: boolean;
  preview: ImportResult | undefined;
  start: () => void;
  confirm: () => void;
  cancel: () => void;
}

function currentPlan(): Plan {
  reloadPlan();
  return usePlanStore.getState().plan;
}

/** Pick, preview, confirm. Nothing is stored before the last step. */
export function useImport(): Import {
  const [isReading, setReading] = useState(false);
  const [preview, setPreview] = useState<Preview | null>(null);

  async function prepare(readText: () => Promise<string>): Promise<void> {
    setReading(true);
    try {
      const text = await readText();
      const basis = currentPlan();
      setPreview({ text, basis, result: await importCalendar(text, basis, deviceContext()) });
    } finally {
      setReading(false);
    }
  }

  function confirm(): void {
    if (!preview) return;
    const { text, basis, result } = preview;
    setPreview(null);
    // Storing a result from an older plan would erase what was planned since.
    if (currentPlan() !== basis) return void prepare(async () => text).catch(showFailure);
    changePlan(
      `Imported ${formatCount(result.added + result.updated, 'event')}`,
      () => result.plan,
      {
        onFailure: () => showFailure(TOO_LARGE),
      },
    );
  }

  return {
    isReading,
    preview: preview?.result,
    start: () =>
      void pickCalendar()
        .then((picked) => picked && prepare(picked.readText))
        .catch(showFailure),
    confirm,
    cancel: () => setPreview(null),
  };
}
