import { DEFAULT_FONT_SIZE, INHERITED_FONT_NAME } from '../../src/types/host.types';
import { decodeBase64 } from '../../src/utils/encoding';
import type { DemoContext } from './demo.types';

export async function seedHosts({ runtime, config }: DemoContext): Promise<void> {
  for (const [index, { password, hostKeyBase64, tunnel, ...login }] of config.hosts.entries()) {
    await runtime.hostService.saveHost({
      host: {
        fontName: INHERITED_FONT_NAME,
        fontSize: DEFAULT_FONT_SIZE,
        multiplexer: 'auto',
        // The Hosts list is sorted by createdAt, so no two hosts may share one.
        createdAt: new Date(Date.now() + index).toISOString(),
        ...runtime.hostRepository.findById(login.id),
        ...login,
        authMethod: 'password',
        tunnelHostname: tunnel?.hostname,
        tunnelClientId: tunnel?.clientId,
      },
      password,
      tunnelSecret: tunnel?.clientSecret,
    });
    await runtime.hostKeyService.pinHostKey(login.id, decodeBase64(hostKeyBase64));
  }
}
