import { spacing } from '@hearthroll/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { EmptyState, Screen, Text } from '../../components';
import { AssetGrid, SelectButton, useSelectionHeader, type PagedAssets } from '../grid';

interface GridScreenProps {
  title: string;
  /** A line above the photos. */
  summary: string | null | undefined;
  paged: PagedAssets;
  empty: { icon: LucideIcon; title: string; message: string };
}

/** A part of the library under a title, to view and select from. */
export function GridScreen({ title, summary, paged, empty }: GridScreenProps) {
  const navigation = useNavigation();
  const hasAssets = paged.assets.length > 0;
  return (
    <Screen
      scroll={false}
      title={title}
      onBack={navigation.goBack}
      actions={hasAssets && <SelectButton selection={paged.selection} />}
      {...useSelectionHeader(paged.selection)}
    >
      <AssetGrid
        assets={paged}
        header={
          hasAssets &&
          Boolean(summary) && (
            <Text variant="row" tone="neutral" style={styles.summary}>
              {summary}
            </Text>
          )
        }
        empty={<EmptyState {...empty} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: spacing.tight } });
