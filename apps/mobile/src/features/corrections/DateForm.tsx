import {
  correctAssets,
  datesAsIn,
  earliestFirst,
  minuteOf,
  type NewDate,
  originalDates,
  redate,
  shiftMsOf,
} from '@hearthroll/client';
import {
  type Asset,
  type Correction,
  EARLIEST_YEAR,
  LATEST_YEAR,
  type Town,
} from '@hearthroll/contracts';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, Screen, Section, Text } from '../../components';
import { useAccountServices } from '../../services';
import { useAndroidBack } from '../actions/use-android-back';
import { Segments } from '../people/Segments';
import { ClockRow } from './ClockRow';
import { describeMoment, describeShift, describeSpan, describeZone } from './describe';
import { Subject } from './Subject';
import { TownSearch } from './TownSearch';
import { useSaving } from './use-saving';

const SPREADS = ['shift', 'same'] as const;

export function DateForm({ assets }: { assets: Asset[] }) {
  const ordered = useMemo(() => earliestFirst(assets), [assets]);
  return ordered[0] && <Form assets={ordered} earliest={ordered[0]} />;
}

function Form({ assets, earliest }: { assets: Asset[]; earliest: Asset }) {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const [minute, setMinute] = useState(minuteOf(earliest.takenAt));
  const [spread, setSpread] = useState<NewDate['spread']>('shift');
  const [town, setTown] = useState<Town>();
  const [isChoosingZone, setChoosingZone] = useState(false);
  const closeZones = () => setChoosingZone(false);
  useAndroidBack(isChoosingZone ? closeZones : undefined);

  const shiftMs = shiftMsOf(earliest, minute);
  const isDirty = shiftMs !== 0 || town !== undefined;
  const { save, isSaving, question, goBack } = useSaving(isDirty);
  const corrections = useMemo(
    () => redate(assets, { minute, spread, timeZone: town?.timeZone }),
    [assets, minute, spread, town],
  );
  const count = assets.length;
  const corrected = assets.filter(({ uncorrected }) => uncorrected.takenAt);
  const original = count === 1 ? earliest.uncorrected.takenAt : undefined;

  const sending = (all: Correction[]) => async () =>
    void (await correctAssets(session, 'user', all));
  const send = (all: Correction[], outcome: 'done' | 'restored') =>
    save({
      work: sending(all),
      undo: sending(datesAsIn(assets)),
      doneMessage: t(`corrections.takenAt.${outcome}`, { count: all.length }),
    });

  if (isChoosingZone) {
    return (
      <Screen title={t('corrections.takenAt.zone')} onBack={closeZones}>
        <TownSearch
          hint={t('corrections.takenAt.zoneHint')}
          autoFocus
          onChoose={(chosen) => {
            setTown(chosen);
            closeZones();
          }}
        />
        {question}
      </Screen>
    );
  }

  const effect = spread === 'shift' ? describeShift(shiftMs) : t('corrections.takenAt.sameHint');
  return (
    <Screen
      title={t('corrections.takenAt.title')}
      onBack={goBack}
      footer={
        <>
          <Text tone="neutral" centered>
            {t('corrections.takenAt.filesStay')}
          </Text>
          <Button
            label={t('actions.save')}
            busy={isSaving}
            disabled={!corrections || !(isDirty || spread === 'same')}
            onPress={() => corrections && send(corrections, 'done')}
          />
        </>
      }
    >
      <Subject
        assets={assets}
        detail={describeSpan(earliest.takenAt, (assets.at(-1) ?? earliest).takenAt)}
      />
      {count > 1 && (
        <Segments
          options={SPREADS}
          value={spread}
          labelOf={(option) => t(`corrections.takenAt.${option}`)}
          onChange={setSpread}
        />
      )}
      <Section
        title={count > 1 ? t(`corrections.takenAt.${spread}Heading`) : undefined}
        footer={count > 1 && corrections ? effect : undefined}
      >
        <ClockRow mode="date" minute={minute} onChange={setMinute} />
        <ClockRow mode="time" minute={minute} onChange={setMinute} />
        <Row
          title={t('corrections.takenAt.zone')}
          subtitle={
            town
              ? t('corrections.takenAt.zoneOf', { town: town.name })
              : describeZone(spread === 'shift' ? assets : [earliest])
          }
          onPress={() => setChoosingZone(true)}
        />
      </Section>
      {!corrections && (
        <Notice
          tone="danger"
          message={t('corrections.takenAt.outOfRange', { from: EARLIEST_YEAR, to: LATEST_YEAR })}
        />
      )}
      {corrected.length > 0 && (
        <Section>
          <Row
            icon={Undo2}
            title={t('corrections.takenAt.restore', { count: corrected.length })}
            subtitle={original && describeMoment(original)}
            trailing={false}
            disabled={isSaving}
            onPress={() => send(originalDates(corrected), 'restored')}
          />
        </Section>
      )}
      {question}
    </Screen>
  );
}
