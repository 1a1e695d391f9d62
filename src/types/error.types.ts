import type { englishResources } from '../i18n/locales/en';

/** Every error code has a translated title and message in the `errors` namespace. */
export type ErrorCode = keyof (typeof englishResources)['errors'];

/** Values interpolated into an error's translated text, such as a line number or a port. */
export type ErrorParameters = Readonly<Record<string, string | number>>;
