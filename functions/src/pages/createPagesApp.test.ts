import {PRIVACY_POLICY, summarizeRatings} from '@havali/domain';
import sharp from 'sharp';
import {setUpProvider} from '../../../test/support/providerFixtures';
import {createPagesApp} from './createPagesApp';
import {FONT_FACES} from './fonts';
import {getPageSettingsReference, pageSettingsSchema} from './pageSettings';

const CERTIFICATE = Array(32).fill('AB').join(':');
const SETTINGS = pageSettingsSchema.parse({
  url: 'https://havali.example/',
  supportEmail: 'help@havali.example',
  stores: [{name: {fa: 'بازار', en: 'Bazaar'}, url: 'https://store.example/havali'}],
  androidCertificates: [CERTIFICATE],
  appleTeamId: 'ABCDE12345',
});

async function requestPath(path, providerOverrides = {}) {
  const {context} = await setUpProvider(providerOverrides);
  await getPageSettingsReference(context).set(SETTINGS);
  const photo = sharp({create: {width: 8, height: 8, channels: 3, background: 'red'}}).webp();
  context.objectStorage.setObject('public', 'profile/fixture.360x360.webp', await photo.toBuffer());
  return createPagesApp(context).request(path);
}

async function readBody(path, providerOverrides = {}) {
  return (await requestPath(path, providerOverrides)).text();
}

describe("a provider's page", () => {
  it.each([
    ['Call', 'href="tel:09123456789"'],
    ['Open in the app', 'href="havali://provider/p1"'],
    ['the store links', 'href="https://store.example/havali"'],
    ['a preview title', '<meta property="og:title" content="Reza Ahmadi" />'],
    ['a preview image', 'content="https://havali.example/provider/p1/photo.jpg"'],
  ])('has %s', async (_title, expectedMarkup) => {
    expect(await readBody('/provider/p1')).toContain(expectedMarkup);
  });

  it.each([
    ['', '<html lang="fa" dir="rtl">'],
    ['/?lang=en', '<html lang="en" dir="ltr">'],
    ['?lang=xx', '<html lang="fa" dir="rtl">'],
  ])('selects its language from the suffix "%s"', async (suffix, expectedMarkup) => {
    expect(await readBody(`/provider/p1${suffix}`)).toContain(expectedMarkup);
  });

  it.each(['displayName', 'description'])('shows markup in %s as text', async fieldName => {
    const body = await readBody('/provider/p1', {[fieldName]: '"><b>Ali & Sons'});

    expect(body).toContain('&quot;&gt;&lt;b&gt;Ali &amp; Sons');
    expect(body).not.toContain('<b>');
  });

  it('isolates a phone number in a Persian description as left to right', async () => {
    const body = await readBody('/provider/p1', {description: 'تلفن 0912 345 6789'});

    expect(body).toContain('تلفن \u20660912\u00a0345\u00a06789\u2069');
  });

  it('shows no count of zero for a new provider', async () => {
    const body = await readBody('/provider/p1', {createdAt: Date.parse('2027-01-10')});

    expect(body.match(/(?<=<dd>)[^<]+/g)).toEqual(['تازه‌وارد', '۱۴۰۵']);
  });

  it('shows the rating, the review count and the count of done follow-ups', async () => {
    const body = await readBody('/provider/p1?lang=en', {
      ...summarizeRatings([0, 0, 0, 1, 1]),
      doneFollowUpCount: 7,
    });

    expect(body.match(/(?<=<dd>)[^<]+/g)).toEqual(['4.5', '2', '7']);
  });

  it('forbids scripts', async () => {
    const {headers} = await requestPath('/provider/p1');

    expect(headers.get('Content-Security-Policy')).toMatch(/^default-src 'none'(?!.*script-src)/);
  });

  it('serves the photo as a JPEG', async () => {
    const response = await requestPath('/provider/p1/photo.jpg');

    const {format} = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
    expect(format).toBe('jpeg');
  });

  it.each([
    ['/provider/p1', 'PendingVerification'],
    ['/provider/p1', 'Rejected'],
    ['/provider/p1', 'Suspended'],
    ['/provider/p1/photo.jpg', 'Suspended'],
    ['/provider/unknown', 'Verified'],
    ['/provider/a%2Fb', 'Verified'],
  ])('is not found at %s while the status is %s', async (path, status) => {
    const response = await requestPath(`${path}?lang=en`, {status});

    expect(response.status).toBe(404);
    expect(await response.text()).toContain('This page is not available');
  });
});

it.each([
  ['/privacy', PRIVACY_POLICY.fa.sections[0].paragraphs[0]],
  ['/privacy?lang=en', PRIVACY_POLICY.en.sections[0].paragraphs[0]],
  ['/delete-account', 'href="mailto:help@havali.example"'],
  ['/.well-known/assetlinks.json', `"sha256_cert_fingerprints":["${CERTIFICATE}"]`],
  ['/.well-known/apple-app-site-association', '"appIDs":["ABCDE12345.ir.havali.app"]'],
  ...FONT_FACES.map(({fileName}) => [`/assets/fonts/${fileName}`, 'wOF2']),
])('serves %s', async (path, expectedText) => {
  expect(await readBody(path)).toContain(expectedText);
});
