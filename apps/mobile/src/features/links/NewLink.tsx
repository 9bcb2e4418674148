import { LINK_DAYS, type LinkDays } from '@hearthroll/contracts';
import { radii, sizes, spacing } from '@hearthroll/design-tokens';
import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button, Notice, Text } from '../../components';
import { describeError } from '../../i18n';
import { makeStyles, touchStyles, useTheme } from '../../theme';
import type { AlbumLinks } from './use-links';

interface NewLinkProps {
  create: AlbumLinks['create'];
  onMade: () => void;
}

export function NewLink({ create, onMade }: NewLinkProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [days, setDays] = useState<LinkDays>(7);

  return (
    <>
      <View style={styles.field}>
        <Text variant="label" tone="neutral">
          {t('links.worksFor')}
        </Text>
        <View role="radiogroup" aria-label={t('links.worksFor')} style={styles.choices}>
          {LINK_DAYS.map((count) => (
            <Pressable
              key={count}
              role="radio"
              aria-checked={count === days}
              onPress={() => setDays(count)}
              style={({ pressed }) => [
                styles.choice,
                count === days && styles.chosen,
                pressed && touchStyles.pressed,
              ]}
            >
              {count === days && <Check size={16} strokeWidth={3} color={colors.link} />}
              <Text variant="row" tone={count === days ? 'info' : undefined}>
                {t('common.span.days', { count })}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
      <Text tone="neutral">{t('links.downloads')}</Text>
      {create.error && <Notice tone="danger" message={describeError(create.error)} />}
      <Button
        label={t('links.create')}
        icon={Link}
        busy={create.isPending}
        onPress={() => create.mutate(days, { onSuccess: onMade })}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: spacing.snug },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.snug },
  choice: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
    minWidth: '31%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.tight,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.link, backgroundColor: colors.linkTint },
}));
