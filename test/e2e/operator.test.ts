import {execFileSync} from 'node:child_process';
import {expect, test} from '@playwright/test';
import {launchAsNewUser} from '../browser/account';
import {backend, pressControl} from '../browser/app';

async function requestCity(page, cityName: string) {
  await pressControl(page, 'Request my city');
  await page.getByLabel('Your city').last().fill(cityName);
  await page.keyboard.press('Enter');
  await page.getByText(`to my city: ${cityName}`).waitFor();
}

test("each of a user's city requests reaches the operator", async ({page}) => {
  const {id} = await launchAsNewUser(page);
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'City, Tehran');
  await requestCity(page, 'Shiraz');
  await pressControl(page, 'Back');

  await requestCity(page, 'Yazd');

  const thread = backend.firestore.doc(`supportThreads/${id}`);
  await expect
    .poll(async () => (await thread.get()).get('requestedCities'))
    .toEqual(['Shiraz', 'Yazd']);
});

test("admin:dev can show a seeded submission's images", async () => {
  const output = execFileSync(
    'npm',
    ['run', 'admin:dev', '--', 'view', 'license', 'seed-license-pending'],
    {encoding: 'utf8'},
  );

  const responses = await Promise.all(output.match(/http\S+/g).map(url => fetch(url)));

  expect(responses.map(({status}) => status)).toEqual([200, 200]);
});
