import {create} from 'zustand';

/** `undialedPhone` is the number to show for copying, on a device that has no dialer. */
export const useDialerStore = create<{undialedPhone: string | null}>(() => ({undialedPhone: null}));

export function setUndialedPhone(undialedPhone: string | null): void {
  useDialerStore.setState({undialedPhone});
}
