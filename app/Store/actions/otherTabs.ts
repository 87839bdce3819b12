import { onOtherTabWrite } from '@Services/otherTabs';

import { reloadPlan } from '../planStore';
import { reloadSettings } from '../settingsStore';

export const followOtherTabs = (): (() => void) =>
  onOtherTabWrite(() => {
    reloadPlan();
    reloadSettings();
  });
