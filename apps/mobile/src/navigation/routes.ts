import type { FoundDevice, Pairing } from '@hearthroll/client';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { PickOptions } from '../features/grid/use-pick-assets';

export type TabRoutes = {
  Library: undefined;
  Search: undefined;
  Albums: undefined;
  Feed: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  Setup: { address: string } | undefined;
  Connect: undefined;
  PairingCode: undefined;
  ForgotPassword: { device: FoundDevice };
  OpenLibrary: undefined;
  ChoosePassword: undefined;
  RecoveryCode: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With no list it moves through the whole library. */
  Viewer: { itemKey: string; listId?: string };
  PickAssets: PickOptions;
  Backup: undefined;
  ChangeWifi: undefined;
  ConnectionRoute: { isFirstRun?: boolean } | undefined;
  DeviceUpdate: undefined;
  InProgress: undefined;
  RecentlyDeleted: undefined;
  Family: undefined;
  AddMember: undefined;
  Member: { id: string };
  MemberCode: Pairing & { username: string; hasJoined?: boolean };
  DeleteData: undefined;
  ChangePassword: undefined;
  NewRecoveryCode: undefined;
  SignedInPhones: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- How `useNavigation` learns the routes.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merged into the library's.
    interface RootParamList extends RootRoutes {}
  }
}
