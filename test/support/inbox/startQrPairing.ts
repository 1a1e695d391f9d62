import type { HostHelper } from '../createHostHelper';
import { waitUntil } from '../waitUntil';

/** Runs the host helper's `pair` command, and resolves once it shows its code. */
export async function startQrPairing(helper: HostHelper, relayUrl: string) {
  const { child, output } = helper.startCommand(['pair', '--relay', relayUrl]);
  return {
    offerText: await waitUntil(() => /holdfast-pair-1:\S+(?=\n)/.exec(output.stdout)?.[0]),
    readConfirmationCode: () => waitUntil(() => /show (\d{6})\?/.exec(output.stdout)?.[1]),
    answerConfirmation: (answer: 'y' | 'n') => child.stdin.write(`${answer}\n`),
  };
}
