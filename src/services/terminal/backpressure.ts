const HIGH_WATERMARK_BYTES = 128 * 1024;
/** The OS suspends a page in the background, and that must not block the remote program. */
export const PAGE_STALL_TIMEOUT_MS = 3_000;

/** Pauses a session's output while a page that is still responding has too much left to parse. */
export function createBackpressure(setOutputPaused: (isPaused: boolean) => void) {
  /** Set exactly while output is paused. */
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let isPageStalled = false;

  function handleStall(): void {
    isPageStalled = true;
    setBacklog(0);
  }

  function setBacklog(byteCount: number): void {
    const isPaused = byteCount > HIGH_WATERMARK_BYTES && !isPageStalled;
    if (isPaused !== (stallTimer !== undefined)) {
      clearTimeout(stallTimer);
      stallTimer = isPaused ? setTimeout(handleStall, PAGE_STALL_TIMEOUT_MS) : undefined;
      setOutputPaused(isPaused);
    }
  }

  return {
    setBacklog,
    recordProgress(): void {
      isPageStalled = false;
      clearTimeout(stallTimer);
      stallTimer &&= setTimeout(handleStall, PAGE_STALL_TIMEOUT_MS);
    },
    dispose: () => clearTimeout(stallTimer),
  };
}
