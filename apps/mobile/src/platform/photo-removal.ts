import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Alert, Platform } from 'react-native';
import { NativeHearthroll } from '../../specs/NativeHearthroll';
import { promptsToRemove, requireWriting } from './photo-access';
import type { PhotoLibrary, RemovalQuestion } from './types';

/** camera-roll gives every failure on Android the same code, and this message for a "Deny". */
const DECLINED = 'Deletion was not completed';

const confirm = ({ title, message, confirmLabel, cancelLabel }: RemovalQuestion) =>
  new Promise<boolean>((resolve) =>
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    ),
  );

export const removeItems: PhotoLibrary['remove'] = async (localIds, question) => {
  // There camera-roll cannot tell "Don't Allow" from a failure.
  if (Platform.OS === 'ios') return (await NativeHearthroll.removeFromLibrary?.(localIds)) ?? false;

  if (!promptsToRemove()) {
    await requireWriting();
    if (!(await confirm(question))) return false;
  }
  try {
    await CameraRoll.deletePhotos(localIds);
    return true;
  } catch (error) {
    if ((error as Error).message === DECLINED) return false;
    throw error;
  }
};
