import {SKILL_PRESETS} from '@havali/domain';
import type {ReactElement} from 'react';
import {Chip} from '../../../components/controls/Chip';
import {Column, Row} from '../../../components/layout/Layout';
import {Text} from '../../../components/text/Text';
import {useLocale} from '../../../hooks/useLocale';

export function SkillPresets({onSelect}: {onSelect: (skillIds: string[]) => void}): ReactElement {
  const {t} = useLocale();
  return (
    <Column gap="sm">
      <Text variant="label" color="textSecondary">
        {t('skillPresets.hint')}
      </Text>
      <Row wrap gap="sm">
        {SKILL_PRESETS.map(({name, skillIds}) => (
          <Chip
            key={name}
            label={t(`skillPresets.names.${name}`)}
            onPress={() => onSelect([...skillIds])}
          />
        ))}
      </Row>
    </Column>
  );
}
