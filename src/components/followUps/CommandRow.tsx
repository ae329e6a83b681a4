import type {FollowUpCommand} from '@havali/domain';
import type {ReactElement} from 'react';
import {IconTile} from '../art/IconTile';
import {ListRow} from '../layout/ListRow';
import {useCommandAppearance} from './appearance';
import type {FollowUpControlProps} from './ResponseButtons';

export function CommandRow({
  command,
  followUp,
  controller,
}: FollowUpControlProps & {command: FollowUpCommand}): ReactElement {
  const getAppearance = useCommandAppearance(followUp);
  const {label, icon, hue} = getAppearance(command);
  return (
    <ListRow
      title={label}
      titleColor={hue === 'red' ? 'danger' : 'text'}
      leading={<IconTile icon={icon} hue={hue} size={36} />}
      trailing={null}
      onPress={() => controller.runCommand(command, followUp)}
    />
  );
}
