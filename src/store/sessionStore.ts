import type { SessionService } from '../services/sessions/sessionService.types';
import { createDerivedStore } from './createDerivedStore';

export function createSessionStore(sessionService: SessionService) {
  return createDerivedStore([sessionService], sessionService.getState);
}
