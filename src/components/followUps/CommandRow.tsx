import type {FollowUpCommand} from '@havali/domain';
import type {ReactElement} from 'react';
import {ListRow} from '../layout/ListRow';
import {useCommandAppearance} from './appearance';
import type {FollowUpControlProps} from './ResponseButtons';

const DESTRUCTIVE_COMMANDS: FollowUpCommand[] = [
  'skipVisit',
  'endSeries',
  'decline',
  'cancel',
  'block',
];

export function CommandRow({
  command,
  followUp,
  controller,
}: FollowUpControlProps & {command: FollowUpCommand}): ReactElement {
  const getAppearance = useCommandAppearance(followUp);
  const {label, icon} = getAppearance(command);
  return (
    <ListRow
      title={label}
      titleColor={DESTRUCTIVE_COMMANDS.includes(command) ? 'danger' : undefined}
      icon={icon}
      trailing={null}
      onPress={() => controller.runCommand(command, followUp)}
    />
  );
}
