import { radii, spacing } from '@hearthroll/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '../theme';
import { Button, type Action } from './Button';
import { Text } from './Text';
import { TONE_ICONS } from './tone-icons';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: Action;
}

export function Notice({
  tone = 'info',
  icon: Icon = TONE_ICONS[tone],
  title,
  message,
  action,
}: NoticeProps) {
  const { ink, tint } = useTheme().tones[tone];
  const styles = useStyles();
  const urgent = tone === 'danger';
  useAnnouncement(urgent ? (title ?? message) : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <Icon size={20} color={ink} />
      <View style={styles.body}>
        <View accessible role={urgent ? 'alert' : undefined} style={styles.words}>
          {title !== undefined && (
            <Text variant="row" tone={tone}>
              {title}
            </Text>
          )}
          <Text tone={tone}>{message}</Text>
        </View>
        {action && <Button {...action} variant="plain" compact style={styles.action} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: { flexDirection: 'row', gap: spacing.gap, padding: 14, borderRadius: radii.control },
  body: { flex: 1, gap: spacing.gap },
  words: { gap: spacing.hair },
  action: { alignSelf: 'flex-start', backgroundColor: colors.card },
}));
