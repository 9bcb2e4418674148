import type { VisionStatus } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import ScanFace from 'lucide-react-native/icons/scan-face';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Row, showToast, SwitchRow } from '../../components';
import { PEOPLE } from '../people/queries';
import { useVisionSwitch } from './use-vision';

export function FaceRecognitionRow({ status }: { status: VisionStatus | undefined }) {
  const { t } = useTranslation();
  const queries = useQueryClient();
  const [isAsking, setAsking] = useState(false);
  const { value, set } = useVisionSwitch('setFaceRecognition', status?.faceRecognition ?? false);
  const row = { icon: ScanFace, title: t('people.recognition.title') };
  if (!status) return <Row {...row} tone="neutral" subtitle={t('people.settings.unknown')} />;
  const subtitle = t(`people.recognition.${status.hasModels ? 'about' : 'unavailable'}`);
  if (!status.hasModels && !value) return <Row {...row} tone="neutral" subtitle={subtitle} />;

  function turnOff() {
    setAsking(false);
    set(false, {
      onSuccess() {
        queries.removeQueries({ queryKey: [PEOPLE] });
        showToast(t('people.recognition.deleted'));
      },
    });
  }

  return (
    <>
      <SwitchRow
        {...row}
        subtitle={subtitle}
        value={value}
        onValueChange={(isOn) => (isOn ? set(true) : setAsking(true))}
      />
      <Dialog
        visible={isAsking}
        icon={ScanFace}
        destructive
        title={t('people.recognition.off.title')}
        message={t('people.recognition.off.message')}
        confirm={{ label: t('people.recognition.off.confirm'), onPress: turnOff }}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

export function PeopleSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon={UsersRound}
      title={t('people.title')}
      subtitle={t('people.settings.manage')}
      onPress={() => navigation.navigate('People')}
    />
  );
}
