import { useEffect, useRef } from 'react';

/** Returns a getter for a signal that aborts when the component unmounts. */
export function useUnmountSignal(): () => AbortSignal | undefined {
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    return () => controller.abort();
  }, []);
  return () => controllerRef.current?.signal;
}
