type EmbeddedWork = [name: string, license: string, githubRepository: string];

/** The works that a package contains under a licence other than its own, by package name. */
export const EMBEDDED_WORKS: Record<string, EmbeddedWork[]> = {
  '@azurity/pure-nerd-font': [
    ['Nerd Fonts', 'MIT AND OFL-1.1', 'ryanoasis/nerd-fonts'],
    ['Codicons', 'CC-BY-4.0', 'microsoft/vscode-codicons'],
    ['Devicons', 'MIT', 'devicons/devicon'],
    ['Font Awesome', 'CC-BY-4.0', 'FortAwesome/Font-Awesome'],
    ['Font Awesome Extension', 'MIT', 'AndreLZGava/font-awesome-extension'],
    ['Font Logos', 'Unlicense', 'lukas-w/font-logos'],
    ['Hack', 'MIT', 'source-foundry/Hack'],
    ['IEC Power Symbols', 'MIT', 'jloughry/Unicode'],
    ['Material Design Icons', 'Apache-2.0', 'Templarian/MaterialDesign-Font'],
    ['Octicons', 'MIT', 'primer/octicons'],
    ['Pomicons', 'OFL-1.1', 'gabrielelana/pomicons'],
    ['Powerline Extra Symbols', 'MIT', 'ryanoasis/powerline-extra-symbols'],
    ['Powerline Symbols', 'MIT', 'powerline/powerline'],
    ['Seti UI', 'MIT', 'jesseweed/seti-ui'],
    ['Weather Icons', 'OFL-1.1', 'erikflowers/weather-icons'],
  ],
  '@expo/vector-icons': [['Feather', 'MIT', 'feathericons/feather']],
  'react-native-quick-crypto': [
    ['BLAKE3', 'Apache-2.0', 'BLAKE3-team/BLAKE3'],
    ['ncrypto', 'MIT', 'nodejs/ncrypto'],
    ['OpenSSL', 'Apache-2.0', 'openssl/openssl'],
    ['simdutf', 'MIT', 'simdutf/simdutf'],
  ],
};
