import type { ShareLink } from '@hearthroll/contracts';
import { radii, spacing } from '@hearthroll/design-tokens';
import { useMutation } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Dialog, Notice, Text, useAnnouncement } from '../../components';
import { describeError } from '../../i18n';
import { usePlatform } from '../../services';
import { makeStyles } from '../../theme';
import { formatMoment } from '../progress/format-moment';
import type { AlbumLinks } from './use-links';

const COPIED_MS = 2500;

interface LinkCardProps {
  link: ShareLink;
  revoke: AlbumLinks['revoke'];
}

/** A link that works. It answers in place, since a toast would lie behind the sheet. */
export function LinkCard({ link, revoke }: LinkCardProps) {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const styles = useStyles();
  const [isAsking, setAsking] = useState(false);
  const share = useMutation({ mutationFn: () => sharing.shareText(link.url) });
  const { mutate: copy, isPending: isCopied } = useMutation({
    async mutationFn() {
      sharing.copyText(link.url);
      await delay(COPIED_MS);
    },
  });
  useAnnouncement(isCopied ? t('links.copied') : undefined);
  const revoking = revoke.variables === link.id ? revoke : undefined;

  return (
    <Card>
      <View style={styles.line}>
        <View style={styles.facts}>
          <Text variant="row">
            {t('links.until', { moment: formatMoment(Date.parse(link.expiresAt)) })}
          </Text>
          <Text tone="neutral">{t('links.views', { count: link.viewCount })}</Text>
        </View>
        <Button
          label={t('links.revoke.action')}
          variant="danger"
          compact
          busy={revoking?.isPending}
          onPress={() => setAsking(true)}
        />
      </View>
      {revoking?.error && (
        <Notice
          tone="danger"
          title={t('links.revoke.failed')}
          message={describeError(revoking.error)}
        />
      )}
      <View style={styles.address}>
        <Text selectable tone="neutral" numberOfLines={1} ellipsizeMode="middle">
          {link.url}
        </Text>
      </View>
      <View style={styles.line}>
        <Button
          label={t(isCopied ? 'links.copied' : 'links.copy')}
          icon={isCopied ? Check : Copy}
          variant="secondary"
          compact
          onPress={copy}
          style={styles.half}
        />
        <Button
          label={t('links.share')}
          icon={Share}
          compact
          onPress={share.mutate}
          style={styles.half}
        />
      </View>
      {share.error && <Notice tone="danger" message={describeError(share.error)} />}
      <Dialog
        visible={isAsking}
        destructive
        icon={Unlink}
        title={t('links.revoke.title')}
        message={t('links.revoke.message')}
        confirm={{
          label: t('links.revoke.confirm'),
          onPress() {
            setAsking(false);
            revoke.mutate(link.id);
          },
        }}
        onCancel={() => setAsking(false)}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.snug },
  facts: { flex: 1, gap: spacing.hair, minWidth: '50%' },
  address: { padding: spacing.gap, borderRadius: radii.tile, backgroundColor: colors.inset },
  half: { flexGrow: 1, minWidth: '42%' },
}));
