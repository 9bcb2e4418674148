import type { SaveMode } from '@hearthroll/contracts';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Replace from 'lucide-react-native/icons/replace';
import ReplaceAll from 'lucide-react-native/icons/replace-all';
import { useTranslation } from 'react-i18next';
import { Row, Section, Sheet } from '../../components';

const CHOICES = [
  ['replaceAll', ReplaceAll],
  ['replaceThis', Replace],
  ['copy', CopyPlus],
] as const;

interface SaveSheetProps {
  visible: boolean;
  copyCount: number;
  onChoose: (mode: SaveMode) => void;
  onClose: () => void;
}

export function SaveSheet({ visible, copyCount, onChoose, onClose }: SaveSheetProps) {
  const { t } = useTranslation();
  const hint = copyCount > 1 ? 'several' : 'alone';
  return (
    <Sheet visible={visible} title={t('editor.save.title')} onClose={onClose}>
      <Section footer={t('editor.save.originalKept')}>
        {CHOICES.map(([mode, icon]) => (
          <Row
            key={mode}
            icon={icon}
            title={t(`editor.save.${mode}.title`)}
            subtitle={t(`editor.save.${mode}.${hint}`, { copyCount })}
            trailing={false}
            onPress={() => onChoose(mode)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
