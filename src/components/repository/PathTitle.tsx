import { useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { RevealedText } from '../ui/RevealedText';

/** The navigation bar has a fixed height. */
const MAX_FONT_SCALE = 1.2;
/** The bar's two buttons and its margins. */
const RESERVED_WIDTH = MIN_TOUCH_SIZE * 3;

interface PathTitleProps {
  title: string;
  path: string;
}

export function PathTitle({ title, path }: PathTitleProps) {
  const { width } = useWindowDimensions();

  return (
    <View style={{ maxWidth: width - RESERVED_WIDTH }}>
      <AppText
        role="heading"
        variant="headline"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        <RevealedText text={title} />
      </AppText>
      <AppText
        isMono
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        ellipsizeMode="head"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        <RevealedText text={path} />
      </AppText>
    </View>
  );
}
