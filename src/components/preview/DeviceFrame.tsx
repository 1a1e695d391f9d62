import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { radius } from '../../theme/tokens';
import { Spinner } from '../ui/Spinner';

const BEZEL_WIDTH = 6;
const PHONE_ASPECT_RATIO = 9 / 20;

interface DeviceFrameProps {
  /** Absent until the first frame arrives. */
  dataUri?: string;
  label: string;
}

/** Draws a captured screen inside a bezel, as large as the available space allows. */
export function DeviceFrame({ dataUri, label }: DeviceFrameProps) {
  const colors = useColors();
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(PHONE_ASPECT_RATIO);
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  const screenStyle = [styles.screen, { width, height: width / aspectRatio }];

  return (
    <View style={styles.bounds} onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}>
      <View style={[styles.bezel, { backgroundColor: colors.border }]}>
        {dataUri === undefined ? (
          <View style={[screenStyle, styles.placeholder, { backgroundColor: colors.surface }]}>
            <Spinner />
          </View>
        ) : (
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri: dataUri }}
            cachePolicy="none"
            contentFit="contain"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={screenStyle}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: BEZEL_WIDTH },
  bezel: { position: 'absolute', padding: BEZEL_WIDTH, borderRadius: radius.sheet },
  placeholder: { justifyContent: 'center' },
  screen: { borderRadius: radius.sheet - BEZEL_WIDTH },
});
