import { findEdited } from '@Planner/edit/findEdited';
import { applyMoves } from '@Planner/edit/moves';
import { type Offer, offersFor } from '@Planner/edit/offers';
import type { Occurrence, Plan, Scope } from '@Planner/plan';
import { type Span, toTimes } from '@Planner/time/days';
import { type NoticeAction, showNotice } from '@Services/messages';

import { useClock } from '../clockStore';
import { lastChange, usePlanStore } from '../planStore';
import { changePlan } from './planActions';

const THIS_DAY_ONLY = 'this day only';

interface Drop {
  /** As it was before the drop. */
  occurrence: Occurrence;
  to: Span;
  scope: Scope;
}

const currentPlan = (): Plan => usePlanStore.getState().plan;

/** Worked out afresh, since the clock and the plan may have moved on since it was offered. */
function offerNow(drop: Drop, kind: Offer['kind'], planBeforeDrop: Plan): Offer | undefined {
  const { occurrence: from, to } = drop;
  const plan = currentPlan();
  const occurrence = findEdited(planBeforeDrop, plan, from, toTimes(to));
  if (!occurrence) return undefined;
  const offers = offersFor(plan, { occurrence, from, to }, useClock.getState().minute);
  return offers.find((offer) => offer.kind === kind);
}

function accept(drop: Drop, kind: Offer['kind'], planBeforeDrop: Plan): void {
  const offer = offerNow(drop, kind, planBeforeDrop);
  if (!offer) return showNotice('That no longer fits, so nothing was changed.');
  changePlan(
    drop.scope === 'this' ? offer.outcome : `${offer.outcome}, ${THIS_DAY_ONLY}`,
    (plan, context) => applyMoves(plan, offer.moves, context),
    { joinsLastUndo: lastChange()?.before === planBeforeDrop },
  );
}

export interface DropOffers {
  actions: (NoticeAction & Pick<Offer, 'kind'>)[];
  /** To follow the drop's own message; empty unless the drop reached further than its offers will. */
  caveat: string;
}

/** Call it just before the drop is saved. One Undo takes back the drop with its offer. */
export function offersForDrop(drop: Drop): DropOffers {
  const { occurrence, to, scope } = drop;
  const plan = currentPlan();
  const offers = offersFor(plan, { occurrence, from: occurrence, to }, useClock.getState().minute);
  return {
    actions: offers.map(({ label, kind }) => ({
      kind,
      label,
      onPress: () => accept(drop, kind, plan),
    })),
    caveat: offers.length > 0 && scope !== 'this' ? `. Make room, ${THIS_DAY_ONLY}:` : '',
  };
}
