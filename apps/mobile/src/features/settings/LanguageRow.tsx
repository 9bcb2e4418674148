import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ChoiceRow, Row, Section, Sheet, showError } from '../../components';
import { chooseLanguage, languageChoice, LANGUAGES, type LanguageChoice } from '../../i18n';
import { usePlatform } from '../../services';

const CHOICES: LanguageChoice[] = ['system', ...LANGUAGES];

export function LanguageRow() {
  const { t } = useTranslation();
  const platform = usePlatform();
  const chosen = useStore(languageChoice);
  const [isOpen, setOpen] = useState(false);

  const choose = (choice: LanguageChoice) => {
    setOpen(false);
    chooseLanguage(platform, choice).catch(showError);
  };

  return (
    <>
      <Row
        icon={Languages}
        title={t('settings.language.title')}
        subtitle={t(`settings.language.${chosen}`)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('settings.language.title')} onClose={() => setOpen(false)}>
        <Section>
          {CHOICES.map((choice) => (
            <ChoiceRow
              key={choice}
              role="radio"
              title={t(`settings.language.${choice}`)}
              checked={choice === chosen}
              onPress={() => choose(choice)}
            />
          ))}
        </Section>
      </Sheet>
    </>
  );
}
