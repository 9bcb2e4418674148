import { correctAssets } from '@hearthroll/client';
import { type Asset, captionSchema, MAX_CAPTION_CHARS } from '@hearthroll/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Card, Notice, Screen } from '../../components';
import { useAccountServices } from '../../services';
import { FormField } from '../onboarding/FormField';
import { sharedBy } from './describe';
import { Subject } from './Subject';
import { useSaving } from './use-saving';

const schema = z.object({ caption: captionSchema });

export function CaptionForm({ assets }: { assets: Asset[] }) {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const shared = sharedBy(assets, ({ caption }) => caption);
  const captionCount = assets.filter(({ caption }) => caption !== null).length;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { caption: shared ?? '' },
    resolver: zodResolver(schema, {
      error: () => t('corrections.caption.tooLong', { max: MAX_CAPTION_CHARS }),
    }),
  });
  const { save, isSaving, question, goBack } = useSaving(formState.isDirty);

  const writing = (captionOf: (asset: Asset) => string) => async () => {
    const corrections = assets.map((asset) => ({ assetId: asset.id, caption: captionOf(asset) }));
    await correctAssets(session, 'user', corrections);
  };
  const send = (caption: string) =>
    save({
      work: writing(() => caption),
      undo: writing((asset) => asset.caption ?? ''),
      doneMessage: caption
        ? t('corrections.caption.done', { count: assets.length })
        : t('corrections.caption.removed', { count: captionCount }),
    });
  const submit = handleSubmit(({ caption }) => send(caption));

  return (
    <Screen title={t('corrections.caption.title')} onBack={goBack}>
      <Subject assets={assets} detail={t('corrections.caption.hint')} />
      <Card variant="hero">
        <FormField
          control={control}
          name="caption"
          label={t('corrections.caption.title')}
          placeholder={t('corrections.caption.example')}
          multiline
          minLines={3}
          maxLines={6}
          autoCapitalize="sentences"
          autoCorrect
          spellCheck
          autoFocus
        />
        {shared === undefined && (
          <Notice
            tone="warning"
            message={t('corrections.caption.replaces', { count: captionCount })}
          />
        )}
        <Button
          label={t('actions.save')}
          busy={isSaving}
          disabled={!formState.isDirty}
          onPress={() => void submit()}
        />
        {captionCount > 0 && (
          <Button
            label={t('corrections.caption.remove', { count: captionCount })}
            variant="plain"
            compact
            disabled={isSaving}
            onPress={() => send('')}
          />
        )}
      </Card>
      {question}
    </Screen>
  );
}
