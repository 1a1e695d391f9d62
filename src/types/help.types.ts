import type { englishResources } from '../i18n/locales/en';

type HelpTexts = (typeof englishResources)['help'];

export type GuideId = keyof HelpTexts['guides'];

export interface GuideStep {
  /** Selects the step's title and text in the `help` namespace. */
  id: keyof HelpTexts['steps'];
  /**
   * One command each, so that a wrapped line cannot be mistaken for another command. `platform` is an
   * untranslated product name, which also covers the commands that follow without one.
   */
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
