import {CALLABLE_SCHEMAS, type CallableName} from '@havali/domain';
import {VALID_INPUTS} from './callableInputs';

/** A value inside a callable's valid input. An empty `path` is the input itself. */
export interface InputField {
  name: CallableName;
  path: string[];
  label: string;
  validValue: unknown;
}

function listNestedFields(name: CallableName, path: string[], validValue: unknown): InputField[] {
  const children = typeof validValue === 'object' ? Object.entries(validValue ?? {}) : [];
  return [
    {name, path, label: [name, ...path].join('.'), validValue},
    ...children.flatMap(([key, child]) => listNestedFields(name, [...path, key], child)),
  ];
}

export const INPUT_FIELDS = Object.entries(VALID_INPUTS).flatMap(([name, input]) =>
  listNestedFields(name, [], input),
);

function replaceAtPath(parent, [key, ...remainingPath]: string[], value: unknown) {
  if (key === undefined) {
    return value;
  }
  const child = replaceAtPath(parent[key], remainingPath, value);
  return Array.isArray(parent) ? parent.with(Number(key), child) : {...parent, [key]: child};
}

/** Returns the valid input with `value` in the field. */
export function createInput({name, path}: InputField, value: unknown) {
  return replaceAtPath(VALID_INPUTS[name], path, value);
}

export function isValueAccepted(field: InputField, value: unknown) {
  return CALLABLE_SCHEMAS[field.name].safeParse(createInput(field, value)).success;
}
