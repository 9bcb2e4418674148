import type { FoundDevice, Pairing } from '@hearthroll/client';
import type { Asset, CameraFolder, Correctable } from '@hearthroll/contracts';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { FeedRoutes } from '../features/feed/routes';
import type { PickOptions } from '../features/grid/use-pick-assets';
import type { RediscoverRoutes } from '../features/rediscover/routes';

export type TabRoutes = {
  Library: undefined;
  /** The chips that are chosen. */
  Search:
    | { people?: { id: string; name: string | null }[]; places?: { id: string; name: string }[] }
    | undefined;
  Albums: undefined;
  Feed: undefined;
  Settings: undefined;
};

type FeatureRoutes = FeedRoutes & RediscoverRoutes;

export type RootRoutes = FeatureRoutes & {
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
  Album: { id: string };
  /** With no album it makes one. */
  AlbumTitle: { id: string; title: string } | undefined;
  AlbumPeople: { id: string };
  AddToAlbum: { assetIds: string[] };
  Folder: { id: string };
  /** With no folder it makes one. */
  FolderSettings:
    | { folder?: Pick<CameraFolder, 'id' | 'name' | 'keepVersions'>; isForImport?: boolean }
    | undefined;
  CameraImport: { folderId: string } | undefined;
  Versions: { assetId: string };
  Edit: { asset: Asset };
  Correct: { what: Correctable; assets: Asset[] };
  Backup: undefined;
  FreeSpace: undefined;
  ChangeWifi: undefined;
  RestoreDevice: undefined;
  ConnectionRoute: { isFirstRun?: boolean } | undefined;
  DeviceUpdate: undefined;
  DiskHealth: undefined;
  ReplaceDisk: { number: number };
  DamagedFiles: undefined;
  Diagnostics: undefined;
  Licences: undefined;
  Licence: { title: string; text: string };
  InProgress: undefined;
  /** With a country to browse, a place opens by itself. Otherwise it is searched for. */
  Places: { browse: string } | undefined;
  People: undefined;
  Person: { id: string };
  PersonName: { id: string };
  PersonFaces: { id: string };
  MergePerson: { id: string };
  /** `areAll` where the person is left with none. */
  MoveFaces: { id: string; faceIds: string[]; areAll: boolean };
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
