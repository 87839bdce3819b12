import { TODAY_LINK } from '@Widget/link';
import { Linking } from 'react-native';

/** Reports a tap on the widget while the app is running. */
export function onWidgetTap(listener: () => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url === TODAY_LINK) listener();
  });
  return () => subscription.remove();
}

export const wasOpenedByWidget = async (): Promise<boolean> =>
  (await Linking.getInitialURL()) === TODAY_LINK;
