import { erasureRequestSchema, hasErrorCode } from '@hearthroll/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import Images from 'lucide-react-native/icons/images';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Button,
  Card,
  Dialog,
  Notice,
  NotLoaded,
  Row,
  Screen,
  Section,
  showToast,
} from '../../components';
import { describeError } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices, useClient } from '../../services';
import { FormField } from '../onboarding/FormField';
import { useFamily, useMembers } from './use-family';

function DeleteDataForm({ person }: { person: 'member' | 'owner' | 'lastOwner' }) {
  const { t } = useTranslation();
  const client = useClient();
  const family = useFamily();
  const device = useAccountServices().session.device.name;
  const [isAsking, setAsking] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(erasureRequestSchema, { error: () => t('family.delete.missing') }),
  });
  const { isSubmitting, errors } = formState;

  const ask = handleSubmit(() => {
    Keyboard.dismiss();
    setAsking(true);
  });
  const erase = handleSubmit(async ({ password }) => {
    setAsking(false);
    try {
      await family.deleteMyData(password);
      await client.signOut();
      showToast(t('family.delete.done'));
    } catch (error) {
      if (hasErrorCode(error, 'WRONG_PASSWORD')) {
        setError('password', { message: t('family.delete.wrong') });
      } else setError('root', { message: describeError(error) });
    }
  });
  const submit = () => void (isSubmitting || ask());

  return (
    <>
      <Section footer={t('family.delete.note')}>
        <Row
          icon={Images}
          tone="danger"
          title={t('family.delete.library.title')}
          subtitle={t('family.delete.library.detail', { device })}
        />
        <Row
          icon={User}
          tone={person === 'owner' ? 'info' : 'danger'}
          title={t(`family.delete.${person}.title`)}
          subtitle={t(`family.delete.${person}.detail`)}
        />
        <Row
          icon={Smartphone}
          title={t('family.delete.phones.title')}
          subtitle={t('family.delete.phones.detail')}
        />
      </Section>
      <Card>
        <FormField
          control={control}
          name="password"
          label={t('family.delete.password')}
          secureTextEntry
          autoComplete="current-password"
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
        {errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
        <Button
          variant="danger"
          label={t('family.delete.title')}
          busy={isSubmitting}
          onPress={submit}
        />
      </Card>
      <Dialog
        visible={isAsking}
        icon={Trash}
        destructive
        title={t('family.delete.question')}
        message={t('family.delete.final', { device })}
        confirm={{ label: t('family.delete.confirm'), onPress: () => void erase() }}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

export function DeleteDataScreen({ navigation }: RootScreenProps<'DeleteData'>) {
  const { t } = useTranslation();
  const { role } = useAccountServices().session.account;
  const members = useMembers();

  return (
    <Screen title={t('family.delete.title')} onBack={navigation.goBack}>
      {role === 'member' || members.data ? (
        <DeleteDataForm person={members.data?.length === 1 ? 'lastOwner' : role} />
      ) : (
        <NotLoaded queries={[members]} />
      )}
    </Screen>
  );
}
