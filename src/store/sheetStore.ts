import {create} from 'zustand';

const useSheetStore = create(() => ({openSheetCount: 0}));

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useSheetStore.setState(({openSheetCount}) => ({openSheetCount: openSheetCount + 1}));
  return () => useSheetStore.setState(({openSheetCount}) => ({openSheetCount: openSheetCount - 1}));
}

export function useHasOpenSheet(): boolean {
  return useSheetStore(({openSheetCount}) => openSheetCount > 0);
}
