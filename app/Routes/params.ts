import type { OccurrenceRef } from '@Planner/plan';
import type { Minute, Span } from '@Planner/time/days';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Clock: undefined;
  /** `minute` is a time on the selected date to bring to the top. */
  Agenda: { minute: Minute } | undefined;
  Settings: undefined;
};

export type EditorParams =
  /** A swept length is the user's own, so a title chip leaves it alone. */
  | { mode: 'new'; span: Span; isSwept?: boolean }
  | { mode: 'edit' | 'duplicate'; occurrence: OccurrenceRef };

export type StackParams = {
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Editor: EditorParams;
  Details: OccurrenceRef;
  Upcoming: undefined;
  Categories: undefined;
  /** With `deleting`, it asks for that account's password instead of signing in. */
  Account: { deleting: { email: string } } | undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<'Tabs'>
>;

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
