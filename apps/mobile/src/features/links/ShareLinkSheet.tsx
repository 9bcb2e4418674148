import type { LinkReach, ShareLink } from '@hearthroll/contracts';
import { partition } from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, NotLoaded, Row, Section, Sheet, Text } from '../../components';
import { formatMoment } from '../progress/format-moment';
import { LinkCard } from './LinkCard';
import { NewLink } from './NewLink';
import { useLinks } from './use-links';

interface ContentProps {
  album: { id: string; title: string };
  isFamilyAlbum?: boolean;
}

function Reach({ reach }: { reach: LinkReach }) {
  const { t } = useTranslation();
  const words = {
    title: t(`links.reach.${reach}.title`),
    message: t(`links.reach.${reach}.message`),
  };
  if (reach === 'relay' || reach === 'tunnel') return <Notice icon={Globe} {...words} />;
  return <Notice tone="warning" icon={reach === 'routeDown' ? undefined : House} {...words} />;
}

function EndedLink({ link }: { link: ShareLink }) {
  const { t } = useTranslation();
  const moment = formatMoment(Date.parse(link.createdAt));
  return (
    <Row
      icon={link.revoked ? Unlink : Clock}
      tone="neutral"
      title={t(link.revoked ? 'links.revoked' : 'links.expired')}
      subtitle={t('links.made', { moment, views: t('links.views', { count: link.viewCount }) })}
    />
  );
}

function Content({ album, isFamilyAlbum }: ContentProps) {
  const { t } = useTranslation();
  const { list, create, revoke } = useLinks(album.id);
  const [isAdding, setAdding] = useState(false);

  if (!list.data) return <NotLoaded queries={[list]} words={{ failed: t('links.loadFailed') }} />;

  const [ended, working] = partition(list.data.links, (link) => link.revoked || link.expired);
  return (
    <>
      <Text variant="row" tone="neutral" numberOfLines={2}>
        {album.title}
      </Text>
      <Reach reach={list.data.reach} />
      {isFamilyAlbum && <Text tone="neutral">{t('links.ownPhotosOnly')}</Text>}
      {isAdding || working.length === 0 ? (
        <NewLink create={create} onMade={() => setAdding(false)} />
      ) : (
        working.map((link) => <LinkCard key={link.id} link={link} revoke={revoke} />)
      )}
      {working.length > 0 && (
        <Button
          label={t(isAdding ? 'common.cancel' : 'links.another')}
          icon={isAdding ? undefined : Plus}
          variant="plain"
          compact
          onPress={() => setAdding(!isAdding)}
        />
      )}
      {ended.length > 0 && (
        <Section title={t('links.ended')}>
          {ended.map((link) => (
            <EndedLink key={link.id} link={link} />
          ))}
        </Section>
      )}
    </>
  );
}

export function ShareLinkSheet({
  visible,
  onClose,
  ...content
}: ContentProps & { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('links.title')} onClose={onClose}>
      <Content {...content} />
    </Sheet>
  );
}
