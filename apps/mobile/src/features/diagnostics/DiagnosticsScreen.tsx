import { spacing, typeScale } from '@hearthroll/design-tokens';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Row, Screen, Section, showError, Text } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices, usePlatform } from '../../services';
import { writeReport } from './report';

export function DiagnosticsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon={Stethoscope}
      title={t('disks.diagnostics.title')}
      subtitle={t('disks.diagnostics.summary')}
      onPress={() => navigation.navigate('Diagnostics')}
    />
  );
}

export function DiagnosticsScreen({ navigation }: RootScreenProps<'Diagnostics'>) {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const services = useAccountServices();
  const { data: report } = useQuery({
    queryKey: ['diagnostics'],
    queryFn: () => writeReport(services),
    gcTime: 0,
  });

  return (
    <Screen title={t('disks.diagnostics.title')} onBack={() => navigation.goBack()}>
      <Section footer={t('disks.diagnostics.note')}>
        <Row
          icon={FileText}
          title={t('disks.diagnostics.has')}
          subtitle={t('disks.diagnostics.hasDetail')}
        />
        <Row
          icon={EyeOff}
          tone="success"
          title={t('disks.diagnostics.lacks')}
          subtitle={t('disks.diagnostics.lacksDetail')}
        />
      </Section>
      <Button
        icon={Share}
        label={t('disks.diagnostics.share')}
        busy={report === undefined}
        onPress={() => void sharing.shareText(report ?? '').catch(showError)}
      />
      {report !== undefined && (
        <Section title={t('disks.diagnostics.whole')}>
          <Text selectable tone="neutral" style={styles.report}>
            {report}
          </Text>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  report: {
    padding: spacing.card,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: typeScale.label.fontSize,
    lineHeight: typeScale.label.lineHeight,
  },
});
