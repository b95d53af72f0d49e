import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import type { RouteProps } from '@/navigation/types';

import { fitted, type Size } from './zoom';
import { ZoomablePhoto } from './ZoomablePhoto';

export function ReceiptPhotoScreen({ route }: RouteProps<'ReceiptPhoto'>): ReactElement {
  const { uri } = route.params;
  const [frame, setFrame] = useState<Size | null>(null);
  const [photo, setPhoto] = useState<Size | 'broken' | null>(null);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setPhoto({ width, height }),
      () => setPhoto('broken'),
    );
  }, [uri]);

  return (
    <Screen title="Photo" scrolls={false}>
      {photo === 'broken' ? (
        <EmptyState icon={ImageOff} title="This photo cannot be shown" message="Go back to replace it." />
      ) : (
        <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
          {frame && photo && <ZoomablePhoto uri={uri} photo={fitted(photo, frame)} frame={frame} />}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
