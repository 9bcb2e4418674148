import type { FolderImport } from '@hearthroll/client';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccountServices } from '../../services';
import { ImportCard } from './ImportCard';
import { useFolderList } from './use-folders';

function NamedImport({ work }: { work: FolderImport }) {
  const { t } = useTranslation();
  const folder = useFolderList().data?.find(({ id }) => id === work.folderId);
  return <ImportCard work={work} name={folder?.name ?? t('folders.import.title')} />;
}

/** Every camera import, for In progress. */
export function Imports() {
  const imports = useStore(useAccountServices().imports.state);
  return imports.map((work) => <NamedImport key={work.folderId} work={work} />);
}
