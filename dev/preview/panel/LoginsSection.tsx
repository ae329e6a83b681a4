import {useMutation} from '@tanstack/react-query';
import {signInWithCustomToken} from 'firebase/auth';
import type {ReactElement} from 'react';
import {signOutUser} from '../../../src/services/api/sessionApi';
import type {FirebaseClients} from '../../../src/services/firebaseClients';
import {useUserId} from '../../../src/store/sessionStore';
import {updateSettings} from '../../../src/store/settingsStore';
import {TEST_LOGINS} from '../../testLogins';
import {Section} from './Section';

const LOGINS = [{userId: null, label: 'Guest', phone: 'Signed out'}, ...Object.values(TEST_LOGINS)];

async function switchUser(firebase: FirebaseClients, userId: string | null): Promise<void> {
  updateSettings({signOutReason: 'requested'});
  await signOutUser(firebase);
  if (userId !== null) {
    // The Auth emulator accepts a token's claims as plain JSON, without a signature.
    await signInWithCustomToken(firebase.auth, JSON.stringify({uid: userId}));
  }
}

export function LoginsSection({firebase}: {firebase: FirebaseClients}): ReactElement {
  const currentUserId = useUserId();
  const {mutate, isPending, error} = useMutation({
    mutationFn: (userId: string | null) => switchUser(firebase, userId),
  });
  return (
    <Section title="Test logins" error={error}>
      <div className="logins">
        {LOGINS.map(({userId, label, phone}) => (
          <button
            key={label}
            aria-pressed={userId === currentUserId}
            disabled={isPending}
            onClick={() => mutate(userId)}>
            {label} <small>{phone}</small>
          </button>
        ))}
      </div>
    </Section>
  );
}
