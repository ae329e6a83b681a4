import {SKILL_PRESETS} from '@havali/domain';
import type {ReactElement} from 'react';
import {CategoryIcon} from '../../../components/directory/CategoryIcon';
import {Row} from '../../../components/layout/Layout';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {Tile} from '../../../components/provider/Tile';
import {useCatalog} from '../../../hooks/directory/useCatalog';
import {useLocale} from '../../../hooks/useLocale';

export function SkillPresets({onSelect}: {onSelect: (skillIds: string[]) => void}): ReactElement {
  const {t} = useLocale();
  const {categoriesById} = useCatalog();
  return (
    <>
      <SectionHeader title={t('skillPresets.title')} />
      <Row wrap gap="sm">
        {SKILL_PRESETS.map(({name, skillIds}) => {
          const group = categoriesById.get(categoriesById.get(skillIds[0])?.parentId ?? '');
          return (
            <Tile
              key={name}
              leading={group && <CategoryIcon category={group} />}
              title={t(`skillPresets.names.${name}`)}
              onPress={() => onSelect([...skillIds])}
            />
          );
        })}
      </Row>
      <SectionHeader title={t('skillPresets.alternative')} />
    </>
  );
}
