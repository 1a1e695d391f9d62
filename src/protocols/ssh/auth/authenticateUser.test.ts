import {
  refuseLogins,
  requireChallenges,
  requirePassword,
} from '../../../../test/support/ssh/authScripts';
import {
  connectToScriptedPeer,
  startScriptedHandshake,
} from '../../../../test/support/ssh/connectToScriptedPeer';
import type { ScriptedSshPeer } from '../../../../test/support/ssh/createScriptedSshPeer';
import { generateKeyPair } from '../keys/generateKeyPair';
import { MessageType } from '../messageType';

const { privateKeyText } = generateKeyPair('');

/** Returns a script that answers every authentication message with `reply`. */
function repeatReply(...reply: Parameters<ScriptedSshPeer['sendMessage']>) {
  const sendReply = (peer: ScriptedSshPeer) => peer.sendMessage(...reply);
  return {
    handlers: {
      [MessageType.userAuthRequest]: sendReply,
      [MessageType.userAuthInfoResponse]: sendReply,
    },
  };
}

/** Returns a script that offers `methodName`, and from then on answers with `reply`. */
function buildMethodScript(methodName: string, ...reply: Parameters<typeof repeatReply>) {
  const script = refuseLogins(methodName);
  script.beforeSend = {
    [MessageType.userAuthFailure]: () => Object.assign(script, repeatReply(...reply)),
  };
  return script;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('asks for another password after a refusal', async () => {
  const getPassword = jest.fn(async (attemptIndex: number) => ['wrong', 'secret'][attemptIndex]);

  await connectToScriptedPeer(requirePassword('secret'), { getPassword });

  expect(getPassword.mock.calls).toEqual([[0], [1]]);
});

it('rejects after three refused passwords', async () => {
  const getPassword = jest.fn().mockResolvedValue('wrong');

  const { ended } = startScriptedHandshake(requirePassword('secret'), { getPassword });

  expect(await ended).toMatchObject({ code: 'authenticationFailed' });
  expect(getPassword).toHaveBeenCalledTimes(3);
});

it('reports a refused key instead of asking for a password', async () => {
  const getPassword = jest.fn();

  const { ended } = startScriptedHandshake(refuseLogins('publickey,password'), {
    privateKeyText,
    getPassword,
  });

  expect(await ended).toMatchObject({ code: 'keyRefused' });
  expect(getPassword).not.toHaveBeenCalled();
});

it('sends no password to a server that accepts only keys', async () => {
  const getPassword = jest.fn();

  const { ended } = startScriptedHandshake(refuseLogins('publickey'), { getPassword });

  expect(await ended).toMatchObject({ code: 'keyRequired' });
  expect(getPassword).not.toHaveBeenCalled();
});

it('reports an expired password', async () => {
  const script = buildMethodScript('password', MessageType.userAuthInfoRequest, 'Change it', '');

  const { ended } = startScriptedHandshake(script, { getPassword: async () => 'old' });

  expect(await ended).toMatchObject({ code: 'passwordExpired' });
});

it('forwards each round of a challenge with its instructions', async () => {
  const answerChallenge = jest
    .fn()
    .mockResolvedValueOnce(['secret'])
    .mockResolvedValueOnce(['123456']);
  const script = requireChallenges([
    { prompt: 'Password: ', expectedAnswer: 'secret' },
    { instructions: 'Open your authenticator', prompt: 'Code: ', expectedAnswer: '123456' },
  ]);

  await connectToScriptedPeer(script, { answerChallenge });

  expect(answerChallenge).toHaveBeenLastCalledWith({
    name: '',
    instructions: 'Open your authenticator',
    prompts: [{ text: 'Code: ', isEchoed: false }],
  });
});

it.each([
  ['endless rounds', 0],
  ['a billion prompts', 1_000_000_000],
])('rejects a challenge with %s', async (_title, promptCount) => {
  const script = buildMethodScript(
    'keyboard-interactive',
    MessageType.userAuthInfoRequest,
    '',
    '',
    '',
    promptCount,
  );

  const { ended } = startScriptedHandshake(script, { answerChallenge: async () => [] });

  expect(await ended).toMatchObject({ code: 'sshProtocolError' });
});

it('rejects a server that only ever reports partial success', async () => {
  const script = repeatReply(MessageType.userAuthFailure, 'publickey', true);

  const { ended } = startScriptedHandshake(script, { privateKeyText });

  expect(await ended).toMatchObject({ code: 'authenticationFailed' });
});
