import { type Asset, type AssetVersion, changesPicture } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { useQuery } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import Image from 'lucide-react-native/icons/image';
import { useMemo, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, NotLoaded, Screen, Section, showToast } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { FOLLOWS_LIBRARY, useAccountServices } from '../../services';
import { formatBytes } from '../../utils/format';
import { useChange } from '../actions/use-change';
import { CoverButton } from '../albums/CoverButton';
import { useAssetList } from '../grid';
import { formatMoment } from '../progress/format-moment';

/** A version by itself, for the viewer. It is nobody's, so it can be saved but not changed. */
const standingAlone = (asset: Asset, version: AssetVersion): Asset => ({
  ...asset,
  ...version,
  id: asset.id,
  accountId: '',
  originalVersionId: version.id,
  currentVersionId: version.id,
  currentPartId: null,
  parts: [],
  hasMotion: false,
});

function VersionRow({ asset, version }: { asset: Asset; version: AssetVersion }) {
  const { t } = useTranslation();
  const { media } = useAccountServices().session;
  const { tryChange } = useChange();
  const [isRestoring, startRestoring] = useTransition();
  const alone = useMemo(() => [standingAlone(asset, version)] as const, [asset, version]);
  const { view } = useAssetList(alone);
  const { width, height, byteSize, edit } = version;
  const moment = formatMoment(Date.parse(version.createdAt));

  const restore = () =>
    startRestoring(async () => {
      if (await tryChange(() => media.revert(asset.id, version.id)))
        showToast(t('folders.versions.restored'));
    });

  return (
    <View style={styles.row}>
      <View style={styles.version}>
        <CoverButton
          shape="row"
          cover={alone[0]}
          icon={Image}
          title={moment}
          detail={compact([
            changesPicture(edit) && t('folders.versions.edited'),
            edit?.withoutLocation && t('corrections.place.part'),
            formatBytes(byteSize),
            width && height && `${width}×${height}`,
          ]).join(' · ')}
          onPress={() => view(asset.id)}
        />
      </View>
      <View style={styles.standing}>
        {version.id === asset.currentVersionId ? (
          <Badge tone="success" label={t('folders.versions.current')} />
        ) : (
          <Button
            compact
            variant="secondary"
            label={t('folders.versions.restore')}
            spokenLabel={t('folders.versions.restoreFrom', { moment })}
            busy={isRestoring}
            onPress={restore}
          />
        )}
      </View>
    </View>
  );
}

export function VersionsScreen({ route, navigation }: RootScreenProps<'Versions'>) {
  const { t } = useTranslation();
  const { media } = useAccountServices().session;
  const { assetId } = route.params;
  const history = useQuery({
    queryKey: ['history', assetId],
    queryFn: () => Promise.all([media.getAsset(assetId), media.listVersions(assetId)]),
    meta: FOLLOWS_LIBRARY,
  });
  const [asset, list] = history.data ?? [];

  return (
    <Screen title={t('folders.versions.title')} onBack={navigation.goBack}>
      {asset && list ? (
        <Section
          title={asset.fileName}
          footer={t(
            list.versions.length > 1 ? 'folders.versions.note' : 'folders.versions.onlyOne',
          )}
        >
          {list.versions.map((version) => (
            <VersionRow key={version.id} asset={asset} version={version} />
          ))}
        </Section>
      ) : (
        <NotLoaded queries={[history]} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.snug,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tight,
  },
  version: { flexGrow: 1, flexBasis: '58%' },
  standing: { paddingVertical: spacing.snug },
});
