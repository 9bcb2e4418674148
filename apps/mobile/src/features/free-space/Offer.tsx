import { olderThan, type Survey } from '@hearthroll/client';
import { hasErrorCode } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, ChoiceRow, Notice, ProgressBar, Section, Text } from '../../components';
import { describeError } from '../../i18n';
import { formatBytes } from '../../utils/format';
import { AccessNotices } from '../backup/AccessNotices';
import { Headline } from './Headline';
import { Stayers } from './Stayers';
import { useSurvey } from './use-free-space';

const KEEP_DAYS = { year: 365, season: 90, month: 30, nothing: 0 };
export type Keep = keyof typeof KEEP_DAYS;

function Estimate({ chosen, keep, onStart }: Omit<OfferProps, 'onKeep'> & { chosen: Survey }) {
  const { t } = useTranslation();
  const { candidates } = chosen;
  if (candidates.length === 0) {
    return (
      <Headline
        icon={Smartphone}
        tone="neutral"
        title={t('space.nothing.title')}
        subtitle={t('space.nothing.message')}
      />
    );
  }
  const size = formatBytes(sumBy(candidates, ({ byteSize }) => byteSize));
  return (
    <Headline
      icon={BrushCleaning}
      title={t('space.offer.title', { size })}
      subtitle={t('space.offer.items', { count: candidates.length })}
    >
      <Text variant="row">{t(`space.offer.scope.${keep}`)}</Text>
      <Text tone="neutral">{t('space.offer.promise')}</Text>
      <Button label={t('space.offer.start')} onPress={() => onStart(chosen)} />
    </Headline>
  );
}

function Refusal({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Headline
      icon={TriangleAlert}
      tone="warning"
      title={t('space.refused')}
      subtitle={describeError(error)}
    >
      {hasErrorCode(error, 'NEEDS_BOTH_DISKS') && (
        <Button label={t('disks.seeWhatToDo')} onPress={() => navigation.navigate('DiskHealth')} />
      )}
      <Button variant="secondary" label={t('common.tryAgain')} onPress={onRetry} />
    </Headline>
  );
}

interface OfferProps {
  keep: Keep;
  onKeep: (keep: Keep) => void;
  onStart: (chosen: Survey) => void;
}

/** What removing means on this phone, then how much can go. */
export function Offer({ keep, onKeep, onStart }: OfferProps) {
  const { t } = useTranslation();
  const { query, fraction, hasAccess } = useSurvey();
  const { data, dataUpdatedAt, error, isFetching } = query;
  const chosen = data && !error ? olderThan(data, KEEP_DAYS[keep], dataUpdatedAt) : undefined;
  const system = Platform.OS === 'android' ? 'android' : 'ios';

  function lead() {
    if (chosen) return <Estimate chosen={chosen} keep={keep} onStart={onStart} />;
    if (error && !isFetching) return <Refusal error={error} onRetry={() => void query.refetch()} />;
    return (
      <Headline
        icon={Smartphone}
        title={t('space.looking.title')}
        subtitle={t('space.looking.message')}
      >
        <ProgressBar label={t('space.looking.title')} fraction={fraction} />
      </Headline>
    );
  }

  if (!hasAccess) return <AccessNotices />;
  return (
    <>
      <Notice
        tone="warning"
        icon={system === 'ios' ? CloudAlert : undefined}
        title={t(`space.${system}.title`)}
        message={t(`space.${system}.message`)}
      />
      <AccessNotices />
      {lead()}
      <Section title={t('space.keep.title')} footer={t('space.keep.note')}>
        {(Object.keys(KEEP_DAYS) as Keep[]).map((each) => (
          <ChoiceRow
            key={each}
            role="radio"
            title={t(`space.keep.${each}`)}
            checked={each === keep}
            onPress={() => onKeep(each)}
          />
        ))}
      </Section>
      {chosen && <Stayers title={t('space.staying')} stayers={chosen.stayers} />}
    </>
  );
}
