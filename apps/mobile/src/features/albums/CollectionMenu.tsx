import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { Dialog, IconButton, Menu, type MenuItem } from '../../components';
import { useChange } from '../actions/use-change';

interface CollectionMenuProps {
  label: string;
  items: MenuItem[];
  /** The last item. It asks first, and closes the screen once it is done. */
  parting: {
    label: string;
    icon: LucideIcon;
    question: string;
    message: string;
    run: () => Promise<void>;
  };
}

/** The button in the header of an album or a folder, with the menu that it opens. */
export function CollectionMenu({ label, items, parting }: CollectionMenuProps) {
  const navigation = useNavigation();
  const { tryChange } = useChange();
  const [shown, setShown] = useState<'menu' | 'question'>();
  const close = () => setShown(undefined);

  function part() {
    close();
    void tryChange(async () => {
      await parting.run();
      if (navigation.isFocused()) navigation.goBack();
    });
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={label} onPress={() => setShown('menu')} />
      <Menu
        visible={shown === 'menu'}
        title={label}
        items={[...items, { ...parting, tone: 'danger', onPress: () => setShown('question') }]}
        onClose={close}
      />
      <Dialog
        visible={shown === 'question'}
        destructive
        icon={parting.icon}
        title={parting.question}
        message={parting.message}
        confirm={{ label: parting.label, onPress: part }}
        onCancel={close}
      />
    </>
  );
}
