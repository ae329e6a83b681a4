import {readFileSync} from 'node:fs';
import {MESSAGE_TEMPLATES} from './messageTemplates';

it('lists every template for registration in docs/sms-gateway.md', () => {
  const manual = readFileSync('docs/sms-gateway.md', 'utf8');

  const rows = [...manual.matchAll(/^\| `(\w+)` +\| (fa|en) +\| `(.*)`/gm)];

  expect(
    rows.map(([, name, language, text]) => [name, language, text.replaceAll('\\n', '\n')]),
  ).toEqual(
    [...MESSAGE_TEMPLATES].flatMap(([name, {fa, en}]) => [
      [name, 'fa', fa],
      [name, 'en', en],
    ]),
  );
});
