import {screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {renderComponent} from '../../../test/app/renderComponent';
import {FormAmountField} from './FormAmountField';

function AmountForm() {
  const {control} = useForm({defaultValues: {amount: '1200000'}});
  return <FormAmountField control={control} name="amount" label="Amount" />;
}

it.each([
  ['fa', '۱۲۰۰۰۰۰'],
  ['en', '1200000'],
])('in %s, shows ASCII digits as %s', (language, expectedValue) => {
  renderComponent(<AmountForm />, {language});

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expectedValue);
});
