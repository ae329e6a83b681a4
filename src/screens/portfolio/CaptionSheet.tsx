import {CALLABLE_SCHEMAS, PORTFOLIO_CAPTION_LENGTH, type PortfolioItem} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {ErrorBanner} from '../../components/ErrorBanner';
import {FormTextField} from '../../components/FormTextField';
import {FormSheet} from '../../components/media/FormSheet';
import {ImageFrame} from '../../components/media/ImageFrame';
import {OfflineNotice} from '../../components/media/OfflineNotice';
import {Photo} from '../../components/Photo';
import {useCallable} from '../../hooks/useCallable';
import {useIsOnline} from '../../hooks/useIsOnline';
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
  const isOnline = useIsOnline();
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
      <ImageFrame shape="document">
        <Photo fileKey={item.imageKey} contentFit="contain" style={StyleSheet.absoluteFill} />
      </ImageFrame>
      <FormTextField
        multiline
        control={form.control}
        name="caption"
        label={t('portfolioManager.caption')}
        placeholder={t('portfolioManager.captionPlaceholder')}
        lengthLimit={PORTFOLIO_CAPTION_LENGTH.max}
      />
      <OfflineNotice message={t('portfolioManager.offline')} />
      <ErrorBanner error={update.error} />
      <Button
        label={t('common.save')}
        isLoading={update.isPending}
        disabled={!isOnline}
        onPress={form.handleSubmit(input => update.mutate(input, {onSuccess: onClose}))}
      />
    </FormSheet>
  );
}
