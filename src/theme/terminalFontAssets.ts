import { FiraCode_400Regular } from '@expo-google-fonts/fira-code/400Regular';
import { FiraCode_700Bold } from '@expo-google-fonts/fira-code/700Bold';
import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_700Bold } from '@expo-google-fonts/ibm-plex-mono/700Bold';
import JetBrainsMono_400Regular from '../generated/JetBrainsMono_400Regular.ttf';
import JetBrainsMono_700Bold from '../generated/JetBrainsMono_700Bold.ttf';
import type { BuiltInFont } from '../types/font.types';

export const terminalFontAssets: Record<BuiltInFont['id'], { regular: number; bold: number }> = {
  jetBrainsMono: { regular: JetBrainsMono_400Regular, bold: JetBrainsMono_700Bold },
  firaCode: { regular: FiraCode_400Regular, bold: FiraCode_700Bold },
  ibmPlexMono: { regular: IBMPlexMono_400Regular, bold: IBMPlexMono_700Bold },
};
