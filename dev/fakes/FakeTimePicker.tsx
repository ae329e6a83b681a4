import {formatMinuteOfDay} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {Button} from '../../src/components/controls/Button';
import {Sheet} from '../../src/components/overlays/Sheet';
import {TextField} from '../../src/components/forms/TextField';
import type {TimePickerProps} from '../../src/services/device';

const TIME_PATTERN = /^([01]?\d|2[0-3]):([0-5]\d)$/;

export function FakeTimePicker({minuteOfDay, onConfirm, onDismiss}: TimePickerProps): ReactElement {
  const [text, setText] = useState(formatMinuteOfDay(minuteOfDay, 'en'));
  const [, hours, minutes] = TIME_PATTERN.exec(text) ?? [];
  return (
    <Sheet isOpen title="System time picker (stand-in)" onClose={onDismiss}>
      <TextField inputMode="numeric" label="HH:MM" value={text} onChangeText={setText} />
      <Button
        label="OK"
        disabled={!hours}
        onPress={() => onConfirm(Number(hours) * 60 + Number(minutes))}
      />
    </Sheet>
  );
}
