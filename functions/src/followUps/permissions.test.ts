import {isDeepStrictEqual} from 'node:util';
import {getErrorCode, type FollowUp} from '@havali/domain';
import {
  CUSTOMER,
  FORM_VALUES,
  PROVIDER,
  createContextWithParties,
  insertFollowUp,
  readFollowUp,
} from '../../../test/support/followUpContext';
import {
  ALLOWED_ACTION_CASES,
  FOLLOW_UP_FIELDS_BY_DISPLAY_STATE,
} from '../../../test/support/followUpFixtures';
import {insertUser} from '../../../test/support/insertFixtures';
import {createCaller} from '../../../test/support/testContext';
import {editFollowUp} from './editFollowUp';
import {
  acknowledgeTimeChange,
  cancelFollowUp,
  confirmFollowUp,
  declineFollowUp,
  markFollowUpDone,
} from './transitions';

const CALLERS = {customer: CUSTOMER, provider: PROVIDER, otherUser: createCaller('other-user')};

const CALLABLES_BY_ACTION = {
  confirm: confirmFollowUp,
  decline: declineFollowUp,
  acknowledgeTimeChange,
  markDone: markFollowUpDone,
  edit: editFollowUp,
  cancel: cancelFollowUp,
};

/** Calls each action as `actor`, on a separate follow-up with `fields`. */
async function attemptEveryAction(fields: Partial<FollowUp>, actor: keyof typeof CALLERS) {
  const context = await createContextWithParties();
  await insertUser(context, {id: CALLERS.otherUser.userId});
  const outcomes = [];
  for (const [action, runCallable] of Object.entries(CALLABLES_BY_ACTION)) {
    const followUp = await insertFollowUp(context, {...fields, id: action});
    const input = {...FORM_VALUES, id: action, revision: 1, note: 'Second floor'};
    const errorCode = await runCallable(context, CALLERS[actor], input).catch(getErrorCode);
    const isChanged = !isDeepStrictEqual(await readFollowUp(context, action), followUp);
    outcomes.push({action, errorCode, isChanged});
  }
  return outcomes;
}

describe('follow-up permissions', () => {
  it.each(ALLOWED_ACTION_CASES)(
    'in state %s lets the %s apply only %j',
    async (displayState, role, expectedActions) => {
      const outcomes = await attemptEveryAction(
        FOLLOW_UP_FIELDS_BY_DISPLAY_STATE[displayState],
        role,
      );

      const appliedActions = outcomes.filter(({isChanged}) => isChanged).map(({action}) => action);
      expect(appliedActions).toEqual(expectedActions);
    },
  );

  it.each(Object.entries(FOLLOW_UP_FIELDS_BY_DISPLAY_STATE))(
    'in state %s forbids every action to another user',
    async (_displayState, fields) => {
      const outcomes = await attemptEveryAction(fields, 'otherUser');

      expect(outcomes).toMatchObject(Array(6).fill({errorCode: 'forbidden', isChanged: false}));
    },
  );
});
