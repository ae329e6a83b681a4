import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {FormLock} from './FormLock';

it.each([true, false])('keeps its native view when isLocked is %s', isLocked => {
  renderComponent(<FormLock isLocked={isLocked}>{null}</FormLock>);

  expect(screen.UNSAFE_getByType(FormLock).findByType('View').props.collapsable).toBe(false);
});
