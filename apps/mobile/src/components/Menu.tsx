import type { LucideIcon } from 'lucide-react-native';
import { useRef } from 'react';
import { Platform } from 'react-native';
import type { Tone } from '../theme';
import type { Action } from './Button';
import { Row } from './Row';
import { Section } from './Section';
import { Sheet } from './Sheet';

export interface MenuItem extends Action {
  icon: LucideIcon;
  tone?: Tone;
}

interface MenuProps {
  visible: boolean;
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** A sheet of actions. Choosing one closes it. */
export function Menu({ visible, title, items, onClose }: MenuProps) {
  const chosen = useRef<MenuItem>(null);

  function act() {
    chosen.current?.onPress();
    chosen.current = null;
  }
  function choose(item: MenuItem) {
    chosen.current = item;
    onClose();
    // iOS presents nothing, be it a dialog or the share sheet, while this one is still fading.
    if (Platform.OS !== 'ios') act();
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose} onGone={act}>
      <Section>
        {items.map((item) => (
          <Row
            key={item.label}
            icon={item.icon}
            tone={item.tone}
            title={item.label}
            trailing={false}
            onPress={() => choose(item)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
