import { text } from 'node:stream/consumers';
import type { HelperRequest } from '../../src/protocols/envelope/helperApi';
import { helperRequestSchema } from '../../src/protocols/envelope/helperApi';
import { parseJson } from '../../src/protocols/envelope/parseJson';
import { requireDevice } from '../devices/deviceStore';
import { pairDevice, sendTestEvent, unpairDevice, updateDevice } from '../devices/pairing';
import { getErrorMessage, HelperError } from '../errors';
import { installHooks, removeHooks } from '../install/agentHooks';
import { listTranscripts } from '../panes/transcripts';
import { getStatus } from './status';

async function executeRequest(request: HelperRequest): Promise<object> {
  switch (request.method) {
    case 'sendTest':
      return { itemId: await sendTestEvent(requireDevice(request.pairingId)) };
    case 'listTranscripts':
      return listTranscripts();
    case 'pair':
      await pairDevice(request.device);
      break;
    case 'unpair':
      await unpairDevice(request.pairingId);
      break;
    case 'installHooks':
      installHooks(request.agents);
      break;
    case 'removeHooks':
      removeHooks(request.agents);
      break;
    case 'configureSmartNotices':
      await updateDevice(request.pairingId, { smartNotices: request.smartNotices });
      break;
    case 'recordLogin':
      await updateDevice(request.pairingId, request.login);
      break;
    case 'getStatus':
      break;
  }
  return getStatus();
}

/** Answers the app. Secrets arrive on stdin, where other users cannot see them as with arguments. */
export async function answerApiRequest(): Promise<void> {
  try {
    const result = await executeRequest(parseJson(await text(process.stdin), helperRequestSchema));
    console.log(JSON.stringify({ result }));
  } catch (error) {
    const code = error instanceof HelperError ? error.code : 'helperFailed';
    console.log(JSON.stringify({ error: { code, message: getErrorMessage(error) } }));
  }
}
