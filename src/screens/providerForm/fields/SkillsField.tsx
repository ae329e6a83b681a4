import {PROVIDER_SKILL_COUNT, SEARCH_QUERY_LENGTH, type Category} from '@havali/domain';
import {useDeferredValue, useState, type ReactElement} from 'react';
import {ListCard} from '../../../components/layout/Card';
import {ChoiceRow} from '../../../components/controls/ChoiceRow';
import {CategoryIcon} from '../../../components/directory/CategoryIcon';
import {ExpandableRow} from '../../../components/layout/ExpandableRow';
import {FieldError} from '../../../components/forms/FieldError';
import {SearchField} from '../../../components/forms/SearchField';
import {Text} from '../../../components/text/Text';
import {useCatalog} from '../../../hooks/directory/useCatalog';
import {useCatalogNames} from '../../../hooks/directory/useCatalogNames';
import {useCategorySearch} from '../../../hooks/directory/useSearch';
import {useLocale} from '../../../hooks/useLocale';
import {useToast} from '../../../hooks/useToast';
import {SelectionChips} from './SelectionChips';
import {SkillPresets} from './SkillPresets';
import {useProfileField} from './useProfileField';

export function SkillsField(): ReactElement {
  const {t, language} = useLocale();
  const toast = useToast();
  const {categories, groups} = useCatalog();
  const {getSkillNames} = useCatalogNames();
  const {field, fieldState} = useProfileField('categoryIds');
  const [text, setText] = useState('');
  // Hiding the presets at the first checked skill would move the list under the user's finger.
  const [arePresetsKept, setArePresetsKept] = useState(field.value.length === 0);
  const arePresetsShown = arePresetsKept || field.value.length === 0;
  const query = useDeferredValue(text.trim());
  const matches = useCategorySearch(query);
  const listedCategories = query.length < SEARCH_QUERY_LENGTH.min ? groups : matches;

  function selectPreset(skillIds: string[]): void {
    field.onChange(skillIds);
    setArePresetsKept(false);
  }

  function toggleSkill(skillId: string): void {
    if (field.value.includes(skillId)) {
      field.onChange(field.value.filter(id => id !== skillId));
    } else if (field.value.length < PROVIDER_SKILL_COUNT.max) {
      field.onChange([...field.value, skillId]);
    } else {
      toast.showWarning(t('providerForm.skillLimit', {limit: PROVIDER_SKILL_COUNT.max}));
    }
  }

  function renderSkill({id, name}: Category): ReactElement {
    return (
      <ChoiceRow
        key={id}
        role="checkbox"
        title={name[language]}
        isSelected={field.value.includes(id)}
        onPress={() => toggleSkill(id)}
      />
    );
  }

  function renderGroup(group: Category): ReactElement {
    return (
      <ExpandableRow
        key={group.id}
        title={group.name[language]}
        leading={<CategoryIcon category={group} />}>
        {categories.filter(({parentId}) => parentId === group.id).map(renderSkill)}
      </ExpandableRow>
    );
  }

  return (
    <>
      <SearchField label={t('providerForm.searchSkills')} value={text} onChangeText={setText} />
      <SelectionChips
        ids={field.value}
        getName={id => getSkillNames([id])}
        onRemove={toggleSkill}
      />
      <FieldError message={fieldState.error?.message} />
      {arePresetsShown && query === '' && <SkillPresets onSelect={selectPreset} />}
      {listedCategories.length > 0 ? (
        <ListCard>
          {listedCategories.map(category =>
            category.parentId === null ? renderGroup(category) : renderSkill(category),
          )}
        </ListCard>
      ) : (
        <Text color="textSecondary" align="center">
          {t('providerForm.noSkillMatch')}
        </Text>
      )}
    </>
  );
}
