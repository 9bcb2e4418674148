import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, showError, showToast, Text } from '../../components';
import { useClient } from '../../services';
import { NewPasswordForm } from '../onboarding/NewPasswordForm';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const [isForgotten, setForgotten] = useState(false);

  async function change(password: string, current?: string): Promise<void> {
    try {
      await client.changePassword(password, current);
    } catch (error) {
      if (navigation.isFocused()) throw error;
      // They have left the form, and must still learn which password holds.
      return showError(error);
    }
    showToast(t('account.password.done'), { tone: 'success' });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t(isForgotten ? 'onboarding.forgot.header' : 'account.password.title')}
      onBack={() => navigation.goBack()}
    >
      <Text variant="lead" tone="neutral">
        {t(`account.password.${isForgotten ? 'forgotten' : 'message'}`)}
      </Text>
      <NewPasswordForm
        asksCurrent={!isForgotten}
        progress={t('onboarding.password.changing')}
        onSave={change}
      />
      {!isForgotten && (
        <Button
          variant="plain"
          label={t('onboarding.forgot.link')}
          onPress={() => setForgotten(true)}
        />
      )}
    </Screen>
  );
}
