import { isWithoutLocation, placeCorrections } from '@hearthroll/client';
import type { Asset, LocationResult, Town } from '@hearthroll/contracts';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Button,
  Card,
  IconButton,
  ProgressBar,
  Row,
  Screen,
  Section,
  SwitchRow,
  Text,
} from '../../components';
import { useAccountServices } from '../../services';
import { PlaceMap } from '../map/PlaceMap';
import { usePlaceNames } from '../map/use-place-names';
import { describePlace, describeShortfall, sharedBy } from './describe';
import { Subject } from './Subject';
import { areaOf, TownSearch } from './TownSearch';
import { useSaving } from './use-saving';

export function PlaceForm({ assets }: { assets: Asset[] }) {
  const { t } = useTranslation();
  const places = placeCorrections(useAccountServices().session);
  const translate = usePlaceNames();
  const [town, setTown] = useState<Town>();
  const [clearsFiles, setClearsFiles] = useState(true);
  const { save, isSaving, question, goBack } = useSaving(town !== undefined);
  const removable = assets.filter((asset) => asset.lat !== null || !isWithoutLocation(asset));
  const corrected = assets.filter(({ uncorrected }) => uncorrected.place !== undefined);
  const current = sharedBy(assets, describePlace);
  const original = sharedBy(corrected, ({ uncorrected: { place } }) =>
    place ? (place.placeName ?? t('corrections.place.unnamed')) : t('corrections.place.none'),
  );

  const send = (
    outcome: 'done' | 'removed' | 'restored',
    subjects: Asset[],
    work: (subjects: Asset[]) => Promise<LocationResult>,
  ) =>
    save({
      work: async () =>
        describeShortfall(
          subjects,
          await work(subjects),
          outcome === 'restored' ? 'notRestored' : 'notRemoved',
        ),
      undo: async () => describeShortfall(subjects, await places.putBack(subjects), 'notRemoved'),
      doneMessage: t(`corrections.place.${outcome}`, { count: subjects.length }),
    });

  return (
    <Screen
      title={t('corrections.place.title')}
      onBack={goBack}
      footer={
        town && (
          <Button
            label={t('actions.save')}
            busy={isSaving}
            onPress={() => send('done', assets, (all) => places.choose(all, town, { clearsFiles }))}
          />
        )
      }
    >
      <Subject
        assets={assets}
        detail={current ? translate(current) : t('corrections.place.several')}
      />
      {isSaving && <Working />}
      {town ? (
        <>
          <ChosenTown town={town} onClear={() => setTown(undefined)} />
          {assets.some((asset) => asset.fileHasLocation) && (
            <Section footer={t(`corrections.place.${clearsFiles ? 'removeHint' : 'keepHint'}`)}>
              <SwitchRow
                title={t('corrections.place.clearFiles')}
                value={clearsFiles}
                disabled={isSaving}
                onValueChange={setClearsFiles}
              />
            </Section>
          )}
        </>
      ) : (
        <TownSearch hint={t('corrections.place.hint')} onChoose={setTown}>
          {removable.length > 0 && (
            <Section footer={t('corrections.place.removeHint')}>
              <Row
                icon={MapPinOff}
                tone="danger"
                title={t('corrections.place.remove')}
                trailing={false}
                disabled={isSaving}
                onPress={() => send('removed', removable, places.remove)}
              />
            </Section>
          )}
          {corrected.length > 0 && (
            <Section
              footer={
                corrected.some(isWithoutLocation) ? t('corrections.place.restoreHint') : undefined
              }
            >
              <Row
                icon={Undo2}
                title={t('corrections.place.restore', { count: corrected.length })}
                subtitle={original && translate(original)}
                trailing={false}
                disabled={isSaving}
                onPress={() => send('restored', corrected, places.restore)}
              />
            </Section>
          )}
        </TownSearch>
      )}
      {question}
    </Screen>
  );
}

function ChosenTown({ town, onClear }: { town: Town; onClear: () => void }) {
  const { t } = useTranslation();
  const translate = usePlaceNames();
  return (
    <>
      <Section>
        <Row
          icon={MapPin}
          title={town.name}
          subtitle={translate(areaOf(town))}
          trailing={
            <IconButton
              icon={X}
              label={t('corrections.town.another')}
              variant="plain"
              tone="neutral"
              onPress={onClear}
            />
          }
        />
      </Section>
      <PlaceMap asset={{ ...town, placeName: town.name }} />
    </>
  );
}

/** Making files without their location takes the device a moment for each. */
function Working() {
  const { t } = useTranslation();
  const { live } = useAccountServices().session;
  const percent = useStore(
    live,
    ({ tasks }) => tasks.find(({ kind }) => kind === 'edit')?.progress,
  );
  const label = t('corrections.place.working');
  return (
    <Card>
      <Text variant="row">{label}</Text>
      <ProgressBar fraction={(percent ?? 0) / 100} label={label} />
    </Card>
  );
}
