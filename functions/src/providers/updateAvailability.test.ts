import {decodeListingShard} from '@havali/domain';
import {setUpProvider} from '../../../test/support/providerFixtures';
import {getShards} from '../listings/shards';
import {updateAvailability} from './updateAvailability';

describe('updateAvailability', () => {
  it('keeps an away provider listed with its working hours', async () => {
    const {context, caller} = await setUpProvider();
    const workingHours = [...Array(6).fill({opensAt: 1320, closesAt: 120}), null];

    await updateAvailability(context, caller, {workingHours, isAway: true});

    const shard = await getShards(context).doc('tehran_group_plumbing_0').get();
    expect(decodeListingShard(shard.get('rowsJson'))).toMatchObject([
      {id: 'p1', workingHours, isAway: true},
    ]);
  });
});
