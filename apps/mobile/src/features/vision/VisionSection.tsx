import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components';
import { useAccountServices } from '../../services';
import { FaceRecognitionRow, PeopleSettingsRow } from './FaceRecognitionRow';
import { FreeTextFailure, FreeTextRow } from './FreeTextRow';
import { useVisionStatus } from './use-vision';

/** Settings for what the home device looks for in pictures. */
export function VisionSection() {
  const { t } = useTranslation();
  const isOwner = useAccountServices().session.account.role === 'owner';
  const { data: status } = useVisionStatus({ subscribed: useIsFocused() });
  const failure = isOwner && status?.freeText.failure;
  return (
    <Section title={t('people.settings.title')} footer={t('people.settings.footer')}>
      <FaceRecognitionRow status={status} />
      {status?.faceRecognition && <PeopleSettingsRow />}
      {isOwner && <FreeTextRow status={status?.freeText} />}
      {failure && <FreeTextFailure failure={failure} />}
    </Section>
  );
}
