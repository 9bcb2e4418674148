import { radii, spacing } from '@hearthroll/design-tokens';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { startTransition, useActionState, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import {
  Button,
  Card,
  ChoiceRow,
  Notice,
  Screen,
  Section,
  Text,
  useAnnouncement,
} from '../../components';
import { describeError } from '../../i18n';
import { useClient, usePlatform } from '../../services';
import { makeStyles } from '../../theme';
import { Intro } from './Intro';

interface RecoveryCodeScreenProps {
  recoveryCode: string;
  /** Another step comes before the library. */
  continues?: boolean;
  /** For a code that is to replace an earlier one. */
  replacing?: { title: string; submitLabel: string; onSaved(): Promise<void>; onBack: () => void };
}

export function RecoveryCodeScreen({
  recoveryCode,
  continues,
  replacing,
}: RecoveryCodeScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const client = useClient();
  const { sharing } = usePlatform();
  const [isSaved, setSaved] = useState(false);
  const [isCopied, setCopied] = useState(false);
  const [failure, confirm, isConfirming] = useActionState(
    () => (replacing?.onSaved() ?? client.confirmRecoveryCode()).then(() => null, describeError),
    null,
  );
  useAnnouncement(isCopied ? t('onboarding.recovery.copied') : undefined);

  const copy = () => {
    sharing.copyText(recoveryCode);
    setCopied(true);
  };

  return (
    <Screen
      title={replacing?.title}
      onBack={replacing?.onBack}
      footer={
        <>
          <Section>
            <ChoiceRow
              role="checkbox"
              title={t('onboarding.recovery.saved')}
              checked={isSaved}
              onPress={() => setSaved(!isSaved)}
            />
          </Section>
          {failure && !isConfirming && <Notice tone="danger" message={failure} />}
          <Button
            label={
              replacing?.submitLabel ??
              t(continues ? 'setup.continue' : 'onboarding.recovery.submit')
            }
            disabled={!isSaved}
            busy={isConfirming}
            onPress={() => startTransition(confirm)}
          />
        </>
      }
    >
      <Intro title={t('onboarding.recovery.title')} message={t('onboarding.recovery.message')} />
      <Card>
        <View style={styles.groups}>
          {recoveryCode.split('-').map((group, index) => (
            <View
              key={index}
              accessible
              role="group"
              aria-label={t('onboarding.recovery.group', {
                number: index + 1,
                spelled: [...group].join(' '),
              })}
              style={styles.group}
            >
              <Text variant="label" tone="neutral">
                {index + 1}
              </Text>
              <Text variant="section" style={styles.characters}>
                {group}
              </Text>
            </View>
          ))}
        </View>
        <Button
          variant="plain"
          compact
          icon={isCopied ? Check : Copy}
          label={t(`onboarding.recovery.${isCopied ? 'copied' : 'copy'}`)}
          onPress={copy}
        />
      </Card>
      <Notice
        tone="warning"
        title={t('onboarding.recovery.warningTitle')}
        message={t('onboarding.recovery.warning')}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.snug },
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    minWidth: '45%',
    gap: spacing.snug,
    paddingHorizontal: spacing.gap,
    paddingVertical: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
  characters: {
    flexGrow: 1,
    textAlign: 'center',
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    letterSpacing: 3,
  },
}));
