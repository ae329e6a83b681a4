import type {Category} from '@havali/domain';
import type {ReactElement} from 'react';
import {useCatalog} from '../../hooks/directory/useCatalog';
import type {Hue} from '../../theme';
import type {IconName} from '../art/Icon';
import {IconTile} from '../art/IconTile';

// Groups take these hues in catalogue order, repeating after the last.
const GROUP_HUES: Hue[] = ['teal', 'blue', 'amber', 'cyan', 'red', 'violet', 'brown', 'green'];

export function useCategoryIconProps(category: Category): {icon: IconName; hue: Hue} {
  const groupIndex = useCatalog().groups.findIndex(
    ({id}) => id === (category.parentId ?? category.id),
  );
  return {
    icon: category.iconKey as IconName,
    hue: GROUP_HUES[Math.max(groupIndex, 0) % GROUP_HUES.length],
  };
}

export function CategoryIcon({category, size}: {category: Category; size?: number}): ReactElement {
  return <IconTile {...useCategoryIconProps(category)} size={size} />;
}
