import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Card, Row, Screen, Section, showToast, Text } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { usePlatform } from '../../services';
import { formatMoment } from '../progress/format-moment';

export function MemberCodeScreen({ navigation, route }: RootScreenProps<'MemberCode'>) {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const { code, expiresAt, username, hasJoined } = route.params;
  const steps = [
    ['open', Smartphone],
    ['enter', KeyRound],
    [hasJoined ? 'recover' : 'choose', LockKeyhole],
  ] as const;

  function copy() {
    sharing.copyText(code);
    showToast(t('family.code.copied'));
  }

  return (
    <Screen
      title={t('family.code.title')}
      onBack={navigation.goBack}
      footer={<Button label={t('family.code.done')} onPress={navigation.goBack} />}
    >
      <Card>
        <Text variant="row" centered>
          {t('family.code.for', { username })}
        </Text>
        <Text selectable centered variant="section" style={styles.code}>
          {code}
        </Text>
        <Text tone="neutral" centered>
          {t('family.code.validity', { when: formatMoment(Date.parse(expiresAt)) })}
        </Text>
        <Button
          variant="secondary"
          compact
          icon={Copy}
          label={t('family.code.copy')}
          onPress={copy}
        />
      </Card>
      <Section title={t('family.code.next')} footer={t('family.code.note')}>
        {steps.map(([step, icon]) => (
          <Row
            key={step}
            icon={icon}
            title={t(`family.code.${step}.title`)}
            subtitle={t(`family.code.${step}.detail`)}
          />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
