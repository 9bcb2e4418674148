import type { Stayer, StayReason } from '@hearthroll/client';
import { sizes } from '@hearthroll/design-tokens';
import { groupBy } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ImageOff from 'lucide-react-native/icons/image-off';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Row, Section } from '../../components';
import { JobPicture } from '../progress/JobPicture';
import { WorkRow } from '../progress/WorkRow';

const FIRST_ROWS = 2;
const ROWS_PER_PAGE = 20;

/** In the order shown. */
const ICONS: Record<StayReason, LucideIcon> = {
  unsound: HardDrive,
  unsent: Clock,
  changed: Pencil,
  partMissing: Puzzle,
  deleted: Trash,
  unreadable: FileX,
  noPicture: ImageOff,
  inCloud: Cloud,
  unlistedFiles: Layers,
  protected: Lock,
};

function Group({ reason, stayers }: { reason: StayReason; stayers: Stayer[] }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(FIRST_ROWS);
  const title = t(`space.reasons.${reason}.title`, { amount: stayers.length });
  const showMore = t('progress.failures.showMore');
  return (
    <View>
      <Row
        icon={ICONS[reason]}
        tone={reason === 'unsound' ? 'warning' : 'neutral'}
        title={title}
        subtitle={t(`space.reasons.${reason}.advice`)}
      />
      {stayers.slice(0, shownCount).map(({ item }) => (
        <WorkRow
          key={item.localId}
          picture={<JobPicture job={item} size={sizes.iconTile} />}
          title={item.fileName}
        />
      ))}
      {stayers.length > shownCount && (
        <Button
          compact
          variant="plain"
          label={showMore}
          spokenLabel={`${showMore}, ${title}`}
          onPress={() => setShownCount(shownCount + ROWS_PER_PAGE)}
        />
      )}
    </View>
  );
}

/** What stays on the phone, by the reason for it. */
export function Stayers({ title, stayers }: { title: string; stayers: Stayer[] }) {
  if (stayers.length === 0) return null;
  const groups = groupBy(stayers, ({ reason }) => reason);
  return (
    <Section title={title}>
      {(Object.keys(ICONS) as StayReason[])
        .filter((reason) => reason in groups)
        .map((reason) => (
          <Group key={reason} reason={reason} stayers={groups[reason]} />
        ))}
    </Section>
  );
}
