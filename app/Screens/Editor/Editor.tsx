import { MissingEvent } from '@Components/MissingEvent';
import { Screen } from '@Components/Screen';
import type { StackScreenProps } from '@Routes/params';
import { type ReactNode, useState } from 'react';

import { EventForm } from './Components/EventForm';
import { startSession } from './session';

const TITLES = { new: 'New event', edit: 'Edit event', duplicate: 'Duplicate event' } as const;

export function Editor({ navigation, route }: StackScreenProps<'Editor'>): ReactNode {
  // Read once: what is being typed must not follow the plan.
  const [session] = useState(() => startSession(route.params));
  const close = (): void => navigation.goBack();

  return (
    <Screen testID="editor-screen" title={TITLES[route.params.mode]} onBack={close} isModal>
      {session ? <EventForm session={session} /> : <MissingEvent onLeave={close} />}
    </Screen>
  );
}
