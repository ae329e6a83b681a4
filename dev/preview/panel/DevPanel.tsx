import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import type {FirebaseClients} from '../../../src/services/firebaseClients';
import type {FakeDevice} from '../../fakes/fakeDeviceState';
import {ActivitySection} from './ActivitySection';
import {ApprovalsSection} from './ApprovalsSection';
import {DeviceSection} from './DeviceSection';
import {LinkSection} from './LinkSection';
import {LoginsSection} from './LoginsSection';
import {NotificationsSection} from './NotificationsSection';
import {ReportsSection} from './ReportsSection';
import {SmsInboxSection} from './SmsInboxSection';
import {SupportSection} from './SupportSection';

/** Below this width the phone fills the window; phone.css has the same breakpoint. */
const MIN_WINDOW_WIDTH = 860;
const TAB_NAMES = ['Phone', 'Admin'] as const;

// "always" keeps the panel working while the stand-in phone is offline.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: {networkMode: 'always', retry: false},
    mutations: {networkMode: 'always'},
  },
});

interface DevPanelProps {
  device: FakeDevice;
  firebase: FirebaseClients;
}

/** A section polls the backend while it is mounted, so hidden sections are not rendered. */
export function DevPanel({device, firebase}: DevPanelProps): ReactElement | null {
  const [selectedTab, setSelectedTab] = useState<(typeof TAB_NAMES)[number]>('Phone');
  if (useWindowDimensions().width < MIN_WINDOW_WIDTH) {
    return null;
  }
  return (
    <QueryClientProvider client={queryClient}>
      <aside className="panel" aria-label="Dev panel">
        <header>
          <h1>Havali dev panel</h1>
          <div role="tablist">
            {TAB_NAMES.map(name => (
              <button
                key={name}
                role="tab"
                aria-selected={name === selectedTab}
                onClick={() => setSelectedTab(name)}>
                {name}
              </button>
            ))}
          </div>
        </header>
        {selectedTab === 'Phone' ? (
          <div role="tabpanel">
            <div className="column">
              <LoginsSection firebase={firebase} />
              <SmsInboxSection />
              <NotificationsSection device={device} />
            </div>
            <div className="column">
              <DeviceSection device={device} />
              <ActivitySection device={device} />
              <LinkSection device={device} />
            </div>
          </div>
        ) : (
          <div role="tabpanel" className="tall-lists">
            <div className="column">
              <ApprovalsSection />
            </div>
            <div className="column">
              <SupportSection />
              <ReportsSection />
            </div>
          </div>
        )}
      </aside>
    </QueryClientProvider>
  );
}
