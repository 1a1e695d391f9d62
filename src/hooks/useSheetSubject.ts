import { useCallback, useState } from 'react';

/** Holds the item that a sheet is about, and keeps it while the sheet animates out. */
export function useSheetSubject<Subject>() {
  const [state, setState] = useState<{ subject?: Subject; isOpen: boolean }>({ isOpen: false });
  const onOpen = useCallback((subject: Subject) => setState({ subject, isOpen: true }), []);
  return {
    ...state,
    onOpen,
    onClose: () => setState((previousState) => ({ ...previousState, isOpen: false })),
  };
}
