import {LINK_PREFIX, createProviderLink} from '@havali/domain';
import type {ReactElement} from 'react';
import type {FakeDevice} from '../../fakes/fakeDeviceState';
import {TEST_LOGINS, getTestProviderId} from '../../testLogins';
import {TextForm} from './fields';
import {Section} from './Section';

export function LinkSection({device}: {device: FakeDevice}): ReactElement {
  return (
    <Section title="Open a link">
      <TextForm
        label="Link"
        defaultText={createProviderLink(getTestProviderId(TEST_LOGINS.provider))}
        pattern={`\\s*${LINK_PREFIX}.*`}
        submitLabel="Open"
        onSubmit={pendingLinkUrl => device.setState({pendingLinkUrl})}
      />
      <p className="hint">Paths: provider/ID, follow-up/ID, dashboard, support.</p>
    </Section>
  );
}
