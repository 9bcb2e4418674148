import { spacing } from '@hearthroll/design-tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

/** For content that changes height by itself, which would push a field under the keyboard. */
export function HiddenWhileTyping({ children }: { children: ReactNode }) {
  const [isTyping, setTyping] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setTyping(true)),
      Keyboard.addListener('keyboardDidHide', () => setTyping(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return <View style={isTyping ? styles.hidden : styles.shown}>{children}</View>;
}

const styles = StyleSheet.create({ shown: { gap: spacing.gutter }, hidden: { display: 'none' } });
