import {getServerStatus} from '../../functions/src/system/getServerStatus';
import {runCommand} from '../../test/support/adminCommands';
import {GUEST_CALLER, createTestContext} from '../../test/support/testContext';

const updateUrl = 'https://store.example.test/havali';

describe('set-minimum-build', () => {
  it('publishes a minimum per platform to guests', async () => {
    const context = createTestContext();

    await runCommand(context, 'set-minimum-build', 'android', '2', updateUrl);
    await runCommand(context, 'set-minimum-build', 'ios', '1', updateUrl);

    expect((await getServerStatus(context, GUEST_CALLER, {})).minimumBuilds).toEqual({
      android: {buildNumber: 2, updateUrl},
      ios: {buildNumber: 1, updateUrl},
    });
  });

  it.each([
    ['1.5', updateUrl, 'buildNumber'],
    ['9999', updateUrl, 'buildNumber must be at most'],
    ['1', 'store.example.test', 'updateUrl'],
  ])('rejects build %s at %s', async (buildNumber, url, expectedMessage) => {
    const result = runCommand(
      createTestContext(),
      'set-minimum-build',
      'android',
      buildNumber,
      url,
    );

    await expect(result).rejects.toThrow(expectedMessage);
  });
});
