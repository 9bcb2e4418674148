import { spacing } from '@hearthroll/design-tokens';
import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Images from 'lucide-react-native/icons/images';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconTile, Logo, Screen, Text } from '../../components';
import { SignedOutNotice } from './SignedOutNotice';
import { WelcomePicture } from './WelcomePicture';

const PROMISES = [
  { name: 'originals', icon: Images, tone: 'info' },
  { name: 'mirrored', icon: HardDrive, tone: 'success' },
  { name: 'private', icon: LockKeyhole, tone: 'warning' },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      footer={
        <>
          <Button label={t('setup.start')} onPress={() => navigation.navigate('Setup')} />
          <Button
            label={t('onboarding.welcome.connect')}
            variant="secondary"
            onPress={() => navigation.navigate('Connect')}
          />
        </>
      }
    >
      <View style={styles.line}>
        <Logo size={36} />
        <Text variant="dialog">{t('common.appName')}</Text>
      </View>
      <SignedOutNotice />
      <WelcomePicture />
      <Text role="heading" variant="title">
        {t('onboarding.welcome.title')}
        {'\n'}
        <Text variant="title" tone="info">
          {t('onboarding.welcome.titleEnd')}
        </Text>
      </Text>
      <View style={styles.promises}>
        {PROMISES.map(({ name, icon, tone }) => (
          <View key={name} style={styles.line}>
            <IconTile icon={icon} tone={tone} />
            <View style={styles.words}>
              <Text variant="row">{t(`onboarding.welcome.${name}.title`)}</Text>
              <Text tone="neutral">{t(`onboarding.welcome.${name}.detail`)}</Text>
            </View>
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  promises: { gap: spacing.card, paddingBottom: spacing.snug },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  words: { flex: 1 },
});
