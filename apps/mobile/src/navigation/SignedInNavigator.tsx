import type { StackNavigationOptions } from '@react-navigation/stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ChangePasswordScreen } from '../features/account/ChangePasswordScreen';
import { NewRecoveryCodeScreen } from '../features/account/NewRecoveryCodeScreen';
import { SignedInPhonesScreen } from '../features/account/SignedInPhonesScreen';
import { TransferOverlay } from '../features/actions/TransferOverlay';
import { AddToAlbumScreen } from '../features/albums/AddToAlbumScreen';
import { AlbumPeopleScreen } from '../features/albums/AlbumPeopleScreen';
import { AlbumScreen } from '../features/albums/AlbumScreen';
import { AlbumTitleScreen } from '../features/albums/AlbumTitleScreen';
import { BackupScreen } from '../features/backup/BackupScreen';
import { CorrectScreen } from '../features/corrections/CorrectScreen';
import { RecentlyDeletedScreen } from '../features/deleted/RecentlyDeletedScreen';
import { DiagnosticsScreen } from '../features/diagnostics/DiagnosticsScreen';
import { DamagedFilesScreen } from '../features/disks/DamagedFilesScreen';
import { DiskHealthScreen } from '../features/disks/DiskHealthScreen';
import { ReplaceDiskScreen } from '../features/disks/ReplaceDiskScreen';
import { EditScreen } from '../features/editor/EditScreen';
import { AddMemberScreen } from '../features/family/AddMemberScreen';
import { DeleteDataScreen } from '../features/family/DeleteDataScreen';
import { FamilyScreen } from '../features/family/FamilyScreen';
import { MemberCodeScreen } from '../features/family/MemberCodeScreen';
import { MemberScreen } from '../features/family/MemberScreen';
import { CameraImportScreen } from '../features/folders/CameraImportScreen';
import { FolderScreen } from '../features/folders/FolderScreen';
import { FolderSettingsScreen } from '../features/folders/FolderSettingsScreen';
import { VersionsScreen } from '../features/folders/VersionsScreen';
import { ComposeScreen } from '../features/feed/ComposeScreen';
import { FriendScreen } from '../features/feed/FriendScreen';
import { FriendsScreen } from '../features/feed/FriendsScreen';
import { InvitationScreen } from '../features/feed/InvitationScreen';
import { PairFriendScreen } from '../features/feed/PairFriendScreen';
import { PostScreen } from '../features/feed/PostScreen';
import { FreeSpaceScreen } from '../features/free-space/FreeSpaceScreen';
import { PickAssetsScreen } from '../features/grid/PickAssetsScreen';
import { LicenceScreen } from '../features/licences/LicenceScreen';
import { LicencesScreen } from '../features/licences/LicencesScreen';
import { MergePersonScreen } from '../features/people/MergePersonScreen';
import { MoveFacesScreen } from '../features/people/MoveFacesScreen';
import { PeopleScreen } from '../features/people/PeopleScreen';
import { PersonFacesScreen } from '../features/people/PersonFacesScreen';
import { PersonNameScreen } from '../features/people/PersonNameScreen';
import { PersonScreen } from '../features/people/PersonScreen';
import { InProgressScreen } from '../features/progress/InProgressScreen';
import { CategoryScreen } from '../features/rediscover/CategoryScreen';
import { CountriesScreen } from '../features/rediscover/CountriesScreen';
import { MemoryScreen } from '../features/rediscover/MemoryScreen';
import { PlaceScreen } from '../features/rediscover/PlaceScreen';
import { ConnectionRouteScreen } from '../features/route/ConnectionRouteScreen';
import { PlacesScreen } from '../features/search/PlacesScreen';
import { ChangeWifiScreen } from '../features/setup/ChangeWifiScreen';
import { RestoreDeviceScreen } from '../features/setup/RestoreDeviceScreen';
import { useFirstScreens } from '../features/setup/first-screens';
import { DeviceUpdateScreen } from '../features/update/DeviceUpdateScreen';
import { ViewerScreen } from '../features/viewer/ViewerScreen';
import { useAccountServices } from '../services';
import { createQueryClient, refetchOnChange, refetchOnReturn } from '../services/query-client';
import { RootStack, Stack } from './RootStack';
import { Tabs } from './Tabs';

/** The grid stays visible behind the viewer, which fades its own backdrop on a swipe down. */
const OVER_THE_GRID: StackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  gestureEnabled: false,
  cardOverlayEnabled: false,
};

/** A swipe from the edge would fight with the handles there. */
const IN_PLACE: StackNavigationOptions = { animation: 'fade', gestureEnabled: false };

export function SignedInNavigator() {
  // Made here, so that nothing that one account has loaded outlives its sign-in.
  const [queries] = useState(createQueryClient);
  const { live } = useAccountServices().session;
  useEffect(() => refetchOnReturn(queries, live), [queries, live]);
  useEffect(() => refetchOnChange(queries, live), [queries, live]);
  const firstScreens = useFirstScreens();

  return (
    <QueryClientProvider client={queries}>
      <RootStack initialState={firstScreens}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Viewer" component={ViewerScreen} options={OVER_THE_GRID} />
        <Stack.Screen name="PickAssets" component={PickAssetsScreen} />
        <Stack.Screen name="Album" component={AlbumScreen} />
        <Stack.Screen name="AlbumTitle" component={AlbumTitleScreen} />
        <Stack.Screen name="AlbumPeople" component={AlbumPeopleScreen} />
        <Stack.Screen name="AddToAlbum" component={AddToAlbumScreen} />
        <Stack.Screen name="Folder" component={FolderScreen} />
        <Stack.Screen name="FolderSettings" component={FolderSettingsScreen} />
        <Stack.Screen name="CameraImport" component={CameraImportScreen} />
        <Stack.Screen name="Versions" component={VersionsScreen} />
        <Stack.Screen name="Category" component={CategoryScreen} />
        <Stack.Screen name="Countries" component={CountriesScreen} />
        <Stack.Screen name="Memory" component={MemoryScreen} />
        <Stack.Screen name="Place" component={PlaceScreen} />
        <Stack.Screen name="Places" component={PlacesScreen} />
        <Stack.Screen name="FeedCompose" component={ComposeScreen} />
        <Stack.Screen name="FeedPost" component={PostScreen} />
        <Stack.Screen name="Friends" component={FriendsScreen} />
        <Stack.Screen name="Friend" component={FriendScreen} />
        <Stack.Screen name="PairFriend" component={PairFriendScreen} />
        <Stack.Screen name="FriendInvitation" component={InvitationScreen} />
        <Stack.Screen name="Edit" component={EditScreen} options={IN_PLACE} />
        <Stack.Screen name="Correct" component={CorrectScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="FreeSpace" component={FreeSpaceScreen} />
        <Stack.Screen name="ChangeWifi" component={ChangeWifiScreen} />
        <Stack.Screen name="RestoreDevice" component={RestoreDeviceScreen} />
        <Stack.Screen name="ConnectionRoute" component={ConnectionRouteScreen} />
        <Stack.Screen name="DeviceUpdate" component={DeviceUpdateScreen} />
        <Stack.Screen name="DiskHealth" component={DiskHealthScreen} />
        <Stack.Screen name="ReplaceDisk" component={ReplaceDiskScreen} />
        <Stack.Screen name="DamagedFiles" component={DamagedFilesScreen} />
        <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Screen name="Licence" component={LicenceScreen} />
        <Stack.Screen name="InProgress" component={InProgressScreen} />
        <Stack.Screen name="People" component={PeopleScreen} />
        <Stack.Screen name="Person" component={PersonScreen} />
        <Stack.Screen name="PersonName" component={PersonNameScreen} />
        <Stack.Screen name="PersonFaces" component={PersonFacesScreen} />
        <Stack.Screen name="MergePerson" component={MergePersonScreen} />
        <Stack.Screen name="MoveFaces" component={MoveFacesScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="NewRecoveryCode" component={NewRecoveryCodeScreen} />
        <Stack.Screen name="SignedInPhones" component={SignedInPhonesScreen} />
        <Stack.Screen name="Family" component={FamilyScreen} />
        <Stack.Screen name="AddMember" component={AddMemberScreen} />
        <Stack.Screen name="Member" component={MemberScreen} />
        <Stack.Screen name="MemberCode" component={MemberCodeScreen} />
        <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
      </RootStack>
      <TransferOverlay />
    </QueryClientProvider>
  );
}
