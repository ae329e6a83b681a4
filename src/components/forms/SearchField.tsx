import {SEARCH_QUERY_LENGTH} from '@havali/domain';
import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {useHasRoomForIcon} from '../../theme';
import {IconButton} from '../controls/IconButton';
import {TextField, type TextFieldProps} from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const {t} = useLocale();
  const hasRoomForIcon = useHasRoomForIcon();
  const isTooLong = props.value.trim().length > SEARCH_QUERY_LENGTH.max;
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      icon={hasRoomForIcon ? 'magnify' : undefined}
      enterKeyHint="search"
      autoCorrect={false}
      errorMessage={
        isTooLong ? t('validation.tooLong', {limit: SEARCH_QUERY_LENGTH.max}) : undefined
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
