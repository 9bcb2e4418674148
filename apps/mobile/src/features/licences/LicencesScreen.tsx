import { spacing } from '@hearthroll/design-tokens';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, List, Loading, Row, Screen, Text, useTabBarInset } from '../../components';
import { COLUMN_WIDTH } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { usePlatform } from '../../services';
import { makeStyles } from '../../theme';

export function LicencesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon={Scale}
      title={t('settings.licences.title')}
      onPress={() => navigation.navigate('Licences')}
    />
  );
}

function Divider() {
  return <View style={useStyles().divider} />;
}

export function LicencesScreen({ navigation }: RootScreenProps<'Licences'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const platform = usePlatform();
  const paddingBottom = useTabBarInset() + spacing.gutter;
  const libraries = useQuery({ queryKey: ['libraries'], queryFn: () => platform.listLibraries() });

  return (
    <Screen scroll={false} title={t('settings.licences.title')} onBack={() => navigation.goBack()}>
      <View style={[styles.column, { paddingBottom }]}>
        {libraries.data ? (
          <Card variant="rows" style={styles.card}>
            <List
              data={libraries.data}
              keyExtractor={({ title }) => title}
              ListHeaderComponent={
                <Text tone="neutral" style={styles.thanks}>
                  {t('settings.licences.thanks')}
                </Text>
              }
              ItemSeparatorComponent={Divider}
              renderItem={({ item }) => (
                <Row
                  title={item.title}
                  subtitle={item.licence || undefined}
                  onPress={() => navigation.navigate('Licence', item)}
                />
              )}
            />
          </Card>
        ) : (
          <Loading />
        )}
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingTop: spacing.snug,
    paddingHorizontal: spacing.gutter,
  },
  card: { flex: 1 },
  thanks: { padding: spacing.card },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: spacing.card,
    backgroundColor: colors.divider,
  },
}));
