import { createDraftService } from '../services/chat/draft.service';
import { createCloudTranscriber } from '../services/dictation/cloudTranscriber';
import { createDictationService } from '../services/dictation/dictation.service';
import { createProviderService } from '../services/provider.service';
import type { CoreRuntime } from './createCoreRuntime';

/** Builds what composing a message needs: drafts and dictation. */
export function createChatRuntime(core: CoreRuntime) {
  const { adapters, lifecycle, errorReporter, hostRepository, settingsService } = core;
  const draftService = createDraftService(core.secretStorage, errorReporter.reportError);
  const dictationProviderService = createProviderService(core.credentialService, 'dictationKey');
  const transcribers = {
    device: adapters.deviceTranscriber,
    cloud: createCloudTranscriber(adapters, dictationProviderService),
  };

  function pruneDrafts(): void {
    draftService
      .pruneDrafts(hostRepository.getAll().map(({ id }) => id))
      .catch(errorReporter.reportError);
  }

  lifecycle.onStart(() => lifecycle.onDispose(hostRepository.onChange(pruneDrafts)));
  lifecycle.onDispose(adapters.appState.onChange(draftService.flushDrafts));
  lifecycle.onDispose(draftService.flushDrafts);

  return {
    draftService,
    dictationProviderService,
    dictationService: createDictationService(
      adapters,
      () => transcribers[settingsService.getSettings().dictationMode],
    ),
  };
}
