import { hostname, userInfo } from 'node:os';
import { renderUnicodeCompact } from 'uqr';
import { serviceUrlSchema } from '../../src/protocols/envelope/helperApi';
import { AGENT_NAMES } from '../../src/protocols/envelope/payloads';
import type { PairingOffer } from '../../src/protocols/envelope/qrPairing';
import {
  createPairingOffer,
  formatPairingOffer,
  getClaimId,
  openPairingClaim,
} from '../../src/protocols/envelope/qrPairing';
import { listDevices } from '../devices/deviceStore';
import { deleteRelayPairing, pairDevice } from '../devices/pairing';
import { createRelayClient, pollClaim } from '../relay/relayClient';
import { listFoundAgents, runInstallHooks } from './hooks';
import type { AskConfirmation } from './prompt';
import { runWithPrompt } from './prompt';

/** The block characters are the light modules, whatever the terminal's theme. */
const WHITE_ON_BLACK = '\u001b[97;40m';
const RESET_COLORS = '\u001b[0m';

function resolveRelayUrl(relayOption: string | undefined): string {
  const { data: relayUrl } = serviceUrlSchema.safeParse(relayOption ?? listDevices()[0]?.relayUrl);
  if (relayUrl === undefined) {
    throw new Error('--relay must be the relay address from the app: https, or http on loopback');
  }
  return relayUrl;
}

function printOffer(offer: PairingOffer): void {
  const offerText = formatPairingOffer(offer);
  for (const row of renderUnicodeCompact(offerText, { border: 2 }).split('\n')) {
    console.log(WHITE_ON_BLACK + row + RESET_COLORS);
  }
  console.log(`\nScan this code in Holdfast within 10 minutes, or paste:\n\n${offerText}\n`);
}

async function waitForClaim(offer: PairingOffer): Promise<string> {
  for (;;) {
    const payload = await pollClaim(offer.relayUrl, getClaimId(offer));
    if (Date.now() >= offer.expiresAtMs) {
      throw new Error('the code has expired; run pair again');
    }
    if (payload !== undefined) {
      return payload;
    }
  }
}

async function offerHooks(askConfirmation: AskConfirmation): Promise<void> {
  const agents = listFoundAgents();
  const agentNames = agents.map((agent) => AGENT_NAMES[agent]).join(', ');
  if (agents.length > 0 && (await askConfirmation(`Add hooks for ${agentNames}?`))) {
    runInstallHooks(agents);
  }
}

export async function pairByQrCode(options: { relay?: string }): Promise<void> {
  const relayUrl = resolveRelayUrl(options.relay);
  const computer = { relayUrl, hostname: hostname(), username: userInfo().username };
  const { offer, secretKey } = createPairingOffer(computer);
  printOffer(offer);
  const { confirmationCode, ...claim } = openPairingClaim(
    offer,
    secretKey,
    await waitForClaim(offer),
  );
  const registration = { ...claim, relayUrl };

  await runWithPrompt(async (askConfirmation) => {
    if (!(await askConfirmation(`Does your phone show ${confirmationCode}?`))) {
      await deleteRelayPairing(registration);
      throw new Error('the code was not confirmed, so nothing was paired');
    }
    // The first probe tells the phone that the user confirmed.
    await createRelayClient(registration).probePairing();
    await pairDevice(registration);
    console.log(`Paired with ${registration.deviceName}.`);
    await offerHooks(askConfirmation);
  });
}
