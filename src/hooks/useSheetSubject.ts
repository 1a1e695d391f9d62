import { useState } from 'react';

/** Holds the item that a sheet is about, and keeps it while the sheet animates out. */
export function useSheetSubject<Subject>() {
  const [state, setState] = useState<{ subject?: Subject; isOpen: boolean }>({ isOpen: false });
  return {
    ...state,
    onOpen: (subject: Subject) => setState({ subject, isOpen: true }),
    onClose: () => setState((previousState) => ({ ...previousState, isOpen: false })),
  };
}
