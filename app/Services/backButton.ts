import { BackHandler } from 'react-native';

export type InterceptBack = (onBack: () => void) => () => void;

/** Takes over Android's Back until the returned function is called. */
export const interceptBack: InterceptBack = (onBack) => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
};
