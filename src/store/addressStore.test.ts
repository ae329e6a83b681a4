import {getRememberedAddress, rememberAddress} from './addressStore';

it('remembers an address without its position', () => {
  const district = {cityId: 'tehran', id: 'gisha'};

  rememberAddress({district, text: '13th Street', position: {lat: 35.75, lng: 51.41}});

  expect(getRememberedAddress('tehran')).toEqual({district, text: '13th Street', position: null});
});
