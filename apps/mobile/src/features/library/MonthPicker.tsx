import { spacing } from '@hearthroll/design-tokens';
import { groupBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Sheet, Text } from '../../components';
import { formatMonthTitle } from '../../utils/format';
import type { MonthMark } from './layout';

interface MonthPickerProps {
  visible: boolean;
  months: MonthMark[];
  onPick: (month: MonthMark) => void;
  onClose: () => void;
}

export function MonthPicker({ visible, onClose, ...choices }: MonthPickerProps) {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('library.goToMonth')} onClose={onClose}>
      <Years {...choices} />
    </Sheet>
  );
}

function Years({ months, onPick }: Pick<MonthPickerProps, 'months' | 'onPick'>) {
  const { t } = useTranslation();
  const byYear = groupBy([...months].reverse(), ({ month }) => Number(month.slice(0, 4)));
  return Object.entries(byYear)
    .reverse()
    .map(([year, marks]) => (
      <View key={year} style={styles.year}>
        <Text role="heading" variant="heading">
          {year}
        </Text>
        <View style={styles.months}>
          {marks.map((mark) => (
            <Button
              key={mark.month}
              variant="secondary"
              compact
              label={t('library.month', { date: new Date(`${mark.month}-01T00:00:00Z`) })}
              spokenLabel={formatMonthTitle(mark.month)}
              onPress={() => onPick(mark)}
              style={styles.month}
            />
          ))}
        </View>
      </View>
    ));
}

const styles = StyleSheet.create({
  year: { gap: spacing.snug },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.snug },
  month: { minWidth: '31%', paddingHorizontal: spacing.tight },
});
