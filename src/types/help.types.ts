import type { englishResources } from '../i18n/locales/en';

type HelpTexts = (typeof englishResources)['help'];

export type GuideId = keyof HelpTexts['guides'];

export interface GuideStep {
  /** Selects the step's title and text in the `help` namespace. */
  id: keyof HelpTexts['steps'];
  /** Copyable commands. `platform` is a product name, and is not translated. */
  commands?: readonly { platform?: string; text: string }[];
}

export interface PackageLicense {
  name: string;
  /** Absent for a work that is embedded in a package. */
  version?: string;
  /** An SPDX expression. */
  license: string;
  text: string;
}
