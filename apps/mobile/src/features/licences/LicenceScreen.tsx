import { Card, Screen, Text } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';

/** Licence files break their lines for a wider page than a phone's. */
const paragraphsOf = (text: string) =>
  text.split(/\n\s*\n/).map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());

export function LicenceScreen({ route, navigation }: RootScreenProps<'Licence'>) {
  const { title, text } = route.params;
  return (
    <Screen title={title} onBack={() => navigation.goBack()}>
      <Card>
        {paragraphsOf(text).map((paragraph, index) => (
          <Text key={index} selectable>
            {paragraph}
          </Text>
        ))}
      </Card>
    </Screen>
  );
}
