import {screen} from '@testing-library/react-native';
import {FormProvider, useForm, type UseFormReturn} from 'react-hook-form';
import {renderComponent} from '../../../../test/app/renderComponent';
import {pressControl} from '../../../../test/app/testApp';
import {CityField} from './CityField';
import {DistrictFields} from './DistrictFields';

const KARAJ_VALUES = {
  cityId: 'karaj',
  baseDistrictId: 'azimiyeh',
  districts: ['azimiyeh', 'golshahr'],
  position: {lat: 35.83, lng: 51.005},
};
const MASHHAD_POSITION = {lat: 36.3, lng: 59.6};

function renderFields(fields, defaultValues, deviceState = {}) {
  const onRender = jest.fn<void, [UseFormReturn]>();
  function Form() {
    const form = useForm({defaultValues});
    onRender(form);
    return <FormProvider {...form}>{fields}</FormProvider>;
  }
  renderComponent(<Form />, {deviceState});
  return {getValues: () => onRender.mock.lastCall[0].getValues()};
}

async function selectBaseDistrict(name: string) {
  await pressControl(/^Your district/);
  await pressControl(name, 'radio');
}

it('restores the districts and position when the first city is selected again', async () => {
  const {getValues} = renderFields(<CityField />, KARAJ_VALUES);
  await pressControl('Tehran', 'radio');

  await pressControl('Karaj', 'radio');

  expect(getValues()).toEqual(KARAJ_VALUES);
});

it('clears the position when the base district changes', async () => {
  const {getValues} = renderFields(<DistrictFields />, KARAJ_VALUES);

  await selectBaseDistrict('Golshahr');

  expect(getValues()).toMatchObject({baseDistrictId: 'golshahr', position: null});
});

it('restores the saved position when its base district is selected again', async () => {
  const {getValues} = renderFields(<DistrictFields />, KARAJ_VALUES);
  await selectBaseDistrict('Golshahr');

  await selectBaseDistrict('Azimiyeh');

  expect(getValues()).toEqual(KARAJ_VALUES);
});

it('refuses a position in Mashhad for Karaj', async () => {
  const {getValues} = renderFields(
    <DistrictFields />,
    {...KARAJ_VALUES, position: null},
    {position: MASHHAD_POSITION},
  );

  await pressControl(/^Where I am now/, 'radio');

  expect(await screen.findByText(/^You are far from .*Azimiyeh/)).toBeOnTheScreen();
  expect(getValues().position).toBeNull();
});
