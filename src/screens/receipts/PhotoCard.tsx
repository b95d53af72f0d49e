import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { useFeedback } from '@/components/feedback/context';
import { Fill, Inline } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { StoredPath } from '@/domain/common/types';
import { useFileUri } from '@/features/common/files';
import { useAction } from '@/features/common/hooks';
import { getPhotos, type PhotoSource } from '@/features/receipts/capture';
import type { ReceiptFormOpening } from '@/features/receipts/forms';
import type { Scan } from '@/features/receipts/useScan';
import type { Navigation } from '@/navigation/types';
import { usePalette } from '@/theme/usePalette';

import { CameraOff } from './CameraOff';
import { photoStatus } from './photoStatus';
import { Thumbnail } from './Thumbnail';

const PHOTO_SIDE = 80;

interface Props {
  scan: Scan | null;
  savedPath: StoredPath | null;
  onPhoto: (uri: string) => void;
  /** How to open this form again if the app is killed behind the camera. */
  resume: () => ReceiptFormOpening;
}

/** A form's photo and how its reading is going, or the way to add one. */
export function PhotoCard({ scan, savedPath, onPhoto, resume }: Props): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { showMenu } = useFeedback();
  const { primary } = usePalette();
  const get = useAction(getPhotos);
  const savedUri = useFileUri(savedPath);
  const [cameraOff, setCameraOff] = useState(false);

  async function capture(source: PhotoSource): Promise<void> {
    const { denied, uris } = await get(source, 'one', resume());
    setCameraOff(denied);
    if (uris[0] !== undefined) onPhoto(uris[0]);
  }

  const hasPhoto = scan !== null || savedPath !== null;
  const label = hasPhoto ? 'Replace photo' : 'Add a photo';
  const chooseSource = (): void =>
    showMenu(label, [
      { label: 'Take photo', icon: Camera, onPress: () => capture('camera') },
      { label: 'Choose from library', icon: Images, onPress: () => capture('library') },
    ]);

  const newUri = scan?.stage === 'unusable' ? null : scan?.uri;
  const uri = scan === null ? savedUri : newUri;
  const { title, message, tone } = photoStatus(scan, savedUri === null);
  const photo = <Thumbnail uri={uri} side={PHOTO_SIDE} />;

  return (
    <>
      {hasPhoto ? (
        <Card style={styles.card}>
          {uri ? (
            <Tappable aria-label="View photo" onPress={() => navigation.navigate('ReceiptPhoto', { uri })}>
              {photo}
            </Tappable>
          ) : (
            photo
          )}
          <Fill>
            <Inline>
              {scan?.stage === 'reading' && <ActivityIndicator aria-hidden color={primary} />}
              <Text variant="strong" tone={tone} role="status" aria-live="polite" style={styles.title}>
                {title}
              </Text>
            </Inline>
            <Text variant="small" tone="quiet">
              {message}
            </Text>
          </Fill>
          <IconButton icon={Camera} tone="primary" label={label} onPress={chooseSource} />
        </Card>
      ) : (
        <Button look="tinted" icon={Camera} label={label} onPress={chooseSource} />
      )}
      {cameraOff && <CameraOff />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingRight: 0 },
  title: { flexShrink: 1 },
});
