import {CALLABLE_SCHEMAS, PORTFOLIO_CAPTION_LENGTH, type PortfolioItem} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {FormLock} from '../../components/forms/FormLock';
import {FormSheet} from '../../components/forms/FormSheet';
import {FormTextField} from '../../components/forms/FormTextField';
import {ImageFrame} from '../../components/media/ImageFrame';
import {OnlineSubmitButton} from '../../components/forms/OnlineSubmitButton';
import {Photo} from '../../components/media/Photo';
import {useCallable} from '../../hooks/useCallable';
import {useLocale} from '../../hooks/useLocale';
import {useSchemaForm} from '../../hooks/useSchemaForm';

export function CaptionSheet({
  item,
  onClose,
}: {
  item: PortfolioItem;
  onClose: () => void;
}): ReactElement {
  const {t} = useLocale();
  const form = useSchemaForm(CALLABLE_SCHEMAS.updatePortfolioCaption, {
    id: item.id,
    caption: item.caption,
  });
  const update = useCallable('updatePortfolioCaption');
  return (
    <FormSheet
      title={t('portfolioManager.captionTitle')}
      hasChanges={form.formState.isDirty}
      onClose={onClose}>
      <FormLock isLocked={update.isPending}>
        <FormTextField
          multiline
          control={form.control}
          name="caption"
          label={t('portfolioManager.caption')}
          placeholder={t('portfolioManager.captionPlaceholder')}
          lengthLimit={PORTFOLIO_CAPTION_LENGTH.max}
        />
      </FormLock>
      <OnlineSubmitButton
        label={t('common.save')}
        mutation={update}
        offlineMessage={t('portfolioManager.offline')}
        onPress={form.handleSubmit(input => update.mutate(input, {onSuccess: onClose}))}
      />
      {/* Below the field, so that the keyboard covers only the photo. */}
      <ImageFrame shape="landscape">
        <Photo
          fileKey={item.imageKey}
          size="full"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      </ImageFrame>
    </FormSheet>
  );
}
