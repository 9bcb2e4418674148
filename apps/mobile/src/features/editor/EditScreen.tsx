import type { Session } from '@hearthroll/client';
import { changesPicture, MIN_TRIM_MS, type Asset } from '@hearthroll/contracts';
import { onPhoto } from '@hearthroll/design-tokens';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { invariant, pick } from 'es-toolkit';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import Scissors from 'lucide-react-native/icons/scissors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState, Loading } from '../../components';
import { describeError } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { DARK_THEME, ThemeContext } from '../../theme';
import { Trimmer } from '../trimmer/Trimmer';
import { EditorBar } from './EditorBar';
import { PhotoEditor } from './PhotoEditor';
import type { Subject } from './Workbench';

async function prepare({ media }: Session, asset: Asset) {
  if (!(await media.describe()).editingSupported) return { step: 'tooOld' } as const;
  const list = await media.listVersions(asset.id);
  const current = list.versions.find(({ id }) => id === list.currentVersionId);
  const base = list.versions.find(({ id }) => id === list.baseVersionId);
  invariant(current && base, 'An asset has the versions that it names');
  if (base.pictureState !== 'ready') return { step: base.pictureState } as const;

  const { width, height, durationMs } = base;
  const subject: Subject = {
    base: { ...asset, ...pick(base, ['pictureState', 'thumbHash']), currentVersionId: base.id },
    edit: current.edit,
    isEdited: changesPicture(current.edit) || base.role !== 'original',
    copyCount: list.copyCount,
  };
  if (!width || !height) return { step: 'failed' } as const;
  if (asset.kind !== 'video') return { step: 'crop', subject, upright: { width, height } } as const;
  if (!durationMs) return { step: 'failed' } as const;
  if (durationMs <= MIN_TRIM_MS) return { step: 'tooShort' } as const;
  const keyframesMs = await media.keyframes(asset.id, base.id);
  return { step: 'trim', subject, footage: { durationMs, keyframesMs } } as const;
}

/** The photo editor or the trimmer, black in both themes like the viewer. */
export function EditScreen(props: RootScreenProps<'Edit'>) {
  return (
    <ThemeContext value={DARK_THEME}>
      <SafeAreaView style={styles.screen}>
        {useIsFocused() && <StatusBar barStyle="light-content" hidden={false} />}
        <Content {...props} />
      </SafeAreaView>
    </ThemeContext>
  );
}

function Content({ route, navigation }: RootScreenProps<'Edit'>) {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const { asset } = route.params;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['edit', route.key],
    queryFn: () => prepare(session, asset),
    // An edit in the making must not have its picture changed under it.
    staleTime: ({ state }) => (state.data?.subject ? Infinity : 0),
    gcTime: 0,
  });
  if (data?.step === 'crop') return <PhotoEditor {...data} />;
  if (data?.step === 'trim') return <Trimmer {...data} />;

  const tryAgain = { label: t('common.tryAgain'), onPress: () => void refetch() };
  const update = {
    label: t('editor.tooOld.action'),
    onPress: () => navigation.replace('DeviceUpdate'),
  };
  const looks = {
    tooOld: { icon: CircleArrowUp, action: update },
    pending: { icon: Hourglass, action: tryAgain },
    failed: { icon: ImageOff },
    tooShort: { icon: Scissors },
  };
  return (
    <>
      <EditorBar isVideo={asset.kind === 'video'} />
      <ScrollView contentContainerStyle={styles.note}>
        {isFetching ? (
          <Loading />
        ) : error || !data ? (
          <EmptyState
            icon={TriangleAlert}
            tone="warning"
            title={t('editor.notOpened')}
            message={describeError(error)}
            action={tryAgain}
          />
        ) : (
          <EmptyState
            {...looks[data.step]}
            title={t(`editor.${data.step}.title`)}
            message={t(`editor.${data.step}.message`)}
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: onPhoto.stage },
  note: { flexGrow: 1 },
});
