export interface ListeningOptions {
  /** Ends the listening. What has been heard until then is the result. */
  stopSignal: AbortSignal;
  /** Receives the loudness, from 0 to 1, about ten times a second. */
  onLevel: (level: number) => void;
}

export interface TranscriptionOptions extends ListeningOptions {
  /** Discards what has been heard. It aborts just before `stopSignal` does. */
  cancelSignal: AbortSignal;
}

export interface Transcriber {
  /** Listens until `stopSignal` aborts or the OS ends it, and resolves with the spoken text. */
  transcribeSpeech: (options: TranscriptionOptions) => Promise<string>;
}

export interface Microphone {
  /** Asks the user if the OS still allows that, and resolves with whether access is granted. */
  requestPermission: () => Promise<boolean>;
  /** Resolves with the bytes of an M4A file, and leaves no file on the phone. */
  recordAudio: (options: ListeningOptions) => Promise<Uint8Array>;
}
