import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme';
import { CaptionForm } from './CaptionForm';
import { DateForm } from './DateForm';
import { PlaceForm } from './PlaceForm';
import { wasCorrected } from './use-corrections';

const FORMS = { takenAt: DateForm, place: PlaceForm, caption: CaptionForm };

export function CorrectScreen({ route }: RootScreenProps<'Correct'>) {
  const { what, assets } = route.params;
  const { scheme } = useTheme();
  useEffect(() => () => wasCorrected.give(false), []);
  const Form = FORMS[what];
  return (
    <>
      {/* The viewer underneath has made it light. */}
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <Form assets={assets} />
    </>
  );
}
