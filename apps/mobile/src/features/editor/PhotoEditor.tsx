import { keptPixels, sizeAfterTurn, WHOLE_PICTURE, type Rotation } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Text, useAnnouncement } from '../../components';
import type { Size } from '../viewer/geometry';
import { BasePicture } from './BasePicture';
import { isSameCrop, ratioOf, reshapeCrop, turnCrop } from './crop';
import { CropStage } from './CropStage';
import { Workbench, type Subject } from './Workbench';
import { proportionOf, ShapeChips, type Shape } from './ShapeChips';

export function PhotoEditor({ subject, upright }: { subject: Subject; upright: Size }) {
  const { t } = useTranslation();
  const saved = { rotate: subject.edit?.rotate ?? 0, crop: subject.edit?.crop ?? WHOLE_PICTURE };
  const [edit, setEdit] = useState(saved);
  const [shape, setShape] = useState<Shape>('free');
  const [space, setSpace] = useState<Size>();
  const { rotate, crop } = edit;
  const picture = sizeAfterTurn(upright, rotate);
  const ratio = ratioOf(crop, picture);
  // A square takes after its picture.
  const isTall = Math.abs(ratio - 1) < 1e-6 ? picture.height > picture.width : ratio < 1;
  const differsFrom = (other: typeof edit) =>
    rotate !== other.rotate || !isSameCrop(crop, other.crop);
  useAnnouncement(rotate === saved.rotate ? undefined : t('editor.crop.turned', { rotate }));

  const reshape = (to: number) => setEdit({ rotate, crop: reshapeCrop(crop, to, picture) });

  function chooseShape(chosen: Shape) {
    setShape(chosen);
    if (chosen === 'free') return;
    const proportion = proportionOf(chosen, picture.width / picture.height);
    reshape(isTall ? 1 / proportion : proportion);
  }

  function reset() {
    setShape('free');
    setEdit({ rotate: 0, crop: WHOLE_PICTURE });
  }

  const tools = (
    <>
      <ShapeChips chosen={shape} isTall={isTall} onChoose={chooseShape} />
      <View style={styles.tools}>
        <View style={styles.side}>
          <IconButton
            icon={RotateCwSquare}
            label={t('editor.crop.rotate')}
            onPress={() =>
              setEdit({ rotate: ((rotate + 90) % 360) as Rotation, crop: turnCrop(crop) })
            }
          />
          <IconButton
            icon={isTall ? RectangleHorizontal : RectangleVertical}
            label={t(isTall ? 'editor.crop.makeWide' : 'editor.crop.makeTall')}
            disabled={shape === 'square'}
            onPress={() => reshape(1 / ratio)}
          />
        </View>
        <Text tone="neutral" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.size}>
          {t('editor.crop.size', keptPixels(edit, upright))}
        </Text>
        <View style={[styles.side, styles.end]}>
          <Button
            label={t('editor.reset')}
            variant="plain"
            compact
            tight
            disabled={!differsFrom({ rotate: 0, crop: WHOLE_PICTURE })}
            onPress={reset}
          />
        </View>
      </View>
    </>
  );

  return (
    <Workbench subject={subject} edit={edit} isChanged={differsFrom(saved)} tools={tools}>
      <View
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}
      >
        {space && (
          <CropStage
            key={rotate}
            {...edit}
            space={space}
            upright={upright}
            keepsShape={shape !== 'free'}
            onChange={(changed) => setEdit({ rotate, crop: changed })}
          >
            <BasePicture asset={subject.base} />
          </CropStage>
        )}
      </View>
    </Workbench>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.card },
  side: { flex: 1, flexDirection: 'row', gap: spacing.snug },
  end: { justifyContent: 'flex-end' },
  size: { fontVariant: ['tabular-nums'] },
});
