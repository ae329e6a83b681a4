import {cityRequestFormSchema, normalizeSearchText} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {TextLink} from '../../components/controls/TextLink';
import {FormTextField} from '../../components/forms/FormTextField';
import {Sheet} from '../../components/overlays/Sheet';
import {Text} from '../../components/text/Text';
import {useCatalog} from '../../hooks/directory/useCatalog';
import {useRequestCity} from '../../hooks/support/useRequestCity';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface CityRequestLinkProps {
  /** Offered instead of a request when the typed city is already served. */
  onSelectCity: (cityId: string) => void;
}

/** The form's state is outside the sheet, which unmounts when it is dismissed and during sign-in. */
export function CityRequestLink({onSelectCity}: CityRequestLinkProps): ReactElement {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const {activeCities} = useCatalog();
  const form = useSchemaForm(cityRequestFormSchema, {requestedCity: ''});
  const requestCity = useRequestCity(() => {
    sheet.onClose();
    form.reset();
    navigation.navigate('SupportChat');
  });

  const typedName = normalizeSearchText(form.watch('requestedCity'));
  const servedCity = activeCities.find(({name}) =>
    Object.values(name).map(normalizeSearchText).includes(typedName),
  );
  const submitForm = form.handleSubmit(({requestedCity}) =>
    servedCity ? onSelectCity(servedCity.id) : requestCity(requestedCity),
  );
  const city = servedCity?.name[language];

  return (
    <>
      <TextLink variant="body" label={t('cityRequest.title')} onPress={sheet.onOpen} />
      <Sheet isFullHeight title={t('cityRequest.title')} {...sheet}>
        <Text color="textSecondary">{t('cityRequest.message')}</Text>
        <FormTextField
          control={form.control}
          name="requestedCity"
          label={t('cityRequest.nameLabel')}
          placeholder={t('cityRequest.namePlaceholder')}
          autoCapitalize="words"
          textContentType="addressCity"
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
        {city !== undefined && (
          <Text aria-live="polite" color="primary" weight="medium">
            {t('cityRequest.alreadyServed', {city})}
          </Text>
        )}
        <Button
          label={city ? t('cityRequest.select', {city}) : t('cityRequest.submit')}
          onPress={submitForm}
        />
      </Sheet>
    </>
  );
}
