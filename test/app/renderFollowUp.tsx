import {EMPTY_ADDRESS, type FollowUp} from '@havali/domain';
import type {ComponentProps} from 'react';
import {FollowUpForm} from '../../src/screens/followUpForm/FollowUpForm';
import {FollowUpDetailScreen} from '../../src/screens/followUps/FollowUpDetailScreen';
import {createProviderFixture, createUserFixture} from '../support/fixtures';
import {FOLLOW_UP_ID, createTestFollowUp, getTehranHour} from './followUps';
import {renderComponent} from './renderComponent';

type RenderOptions = Parameters<typeof renderComponent>[1];
type FormProps = ComponentProps<typeof FollowUpForm>;

/** Renders the detail screen of `createTestFollowUp(overrides)` for `userId`, without a backend. */
export function renderFollowUpDetail(
  userId: string,
  overrides: Partial<FollowUp> = {},
  options: RenderOptions = {},
) {
  const route = {params: {followUpId: FOLLOW_UP_ID, listedFollowUp: createTestFollowUp(overrides)}};
  return renderComponent(<FollowUpDetailScreen route={route} />, {
    user: createUserFixture({id: userId}),
    ...options,
  });
}

interface FormOptions extends Pick<RenderOptions, 'deviceState' | 'user'> {
  values?: Partial<FormProps['defaultValues']>;
  storedFollowUp?: FollowUp;
  /** Each submission completes when this resolves. */
  response?: Promise<void>;
}

/** Renders the form without a backend. `savedValues` receives each submission. */
export function renderFollowUpForm({
  values,
  storedFollowUp,
  response,
  ...options
}: FormOptions = {}) {
  const savedValues = [];
  const phone = renderComponent(
    <FollowUpForm
      followUpId={FOLLOW_UP_ID}
      provider={createProviderFixture()}
      defaultValues={{
        title: 'Faucet installation',
        note: '',
        scheduledAt: getTehranHour(1, 10),
        leadMinutes: 60,
        address: EMPTY_ADDRESS,
        amountToman: '',
        recurrence: null,
        ...values,
      }}
      storedFollowUp={storedFollowUp}
      saveValues={async submission => {
        savedValues.push(submission);
        await response;
      }}
    />,
    {...options, canGoBack: true, screens: {FollowUpDetail: () => null}},
  );
  return {...phone, savedValues};
}
