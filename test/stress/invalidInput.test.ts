import {CALLABLE_SCHEMAS} from '@havali/domain';
import {signInWithCustomToken} from 'firebase/auth';
import {callFunction} from '../../src/services/api/callFunction';
import {createTestProject, deleteFirebaseApps} from '../app/testBackend';
import {VALID_INPUTS} from './callableInputs';
import {INPUT_FIELDS, createInput, type InputField} from './inputFields';

const VALUES_OF_EVERY_TYPE = ['7', 7, true, [[7]], {length: 7, toString: 7}];

let firebase;

beforeAll(async () => {
  const project = createTestProject();
  firebase = project.firebase;
  const {id: uid} = await project.backend.insertUser();
  // The Auth emulator accepts plain JSON as a custom token.
  await signInWithCustomToken(firebase.auth, JSON.stringify({uid, claims: {admin: true}}));
});

afterAll(deleteFirebaseApps);

function getJsonType(value: unknown) {
  return Array.isArray(value) ? 'array' : typeof value;
}

function listFieldsOfType(jsonType: string) {
  return INPUT_FIELDS.filter(({validValue}) => getJsonType(validValue) === jsonType);
}

/** The app reports an `internal` error as `unreachable`. */
function fetchErrorCode(field: InputField, value: unknown) {
  return callFunction(firebase, field.name, createInput(field, value)).catch(error => error.code);
}

it.each(Object.keys(CALLABLE_SCHEMAS))('has a valid input for %s', name => {
  expect(CALLABLE_SCHEMAS[name].safeParse(VALID_INPUTS[name]).error).toBeUndefined();
});

it.each(INPUT_FIELDS)('rejects every other JSON type as $label', async field => {
  const values = VALUES_OF_EVERY_TYPE.filter(
    value => getJsonType(value) !== getJsonType(field.validValue),
  );

  const errorCodes = await Promise.all(values.map(value => fetchErrorCode(field, value)));

  expect(errorCodes).toEqual(Array(4).fill('invalidInput'));
});

it.each(listFieldsOfType('string'))('rejects 1,100,000 characters as $label', async field => {
  expect(await fetchErrorCode(field, 'a'.repeat(1_100_000))).toBe('invalidInput');
});

it.each(listFieldsOfType('array'))('rejects 200,000 invalid items as $label', async field => {
  expect(await fetchErrorCode(field, Array(200_000).fill({}))).toBe('invalidInput');
});
