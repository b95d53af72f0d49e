import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { TintedIcon } from '@/components/Icon';
import type { StoredPath } from '@/domain/common/types';
import { useFileUri } from '@/features/common/files';
import { radius } from '@/theme/metrics';

const SIDE = 56;

export function Logo({ path }: { path: StoredPath | null }): ReactElement {
  const uri = useFileUri(path);
  return uri ? (
    <Image source={{ uri }} alt="Your logo" resizeMode="contain" style={styles.logo} />
  ) : (
    <TintedIcon icon={HardHat} size={SIDE} />
  );
}

// White in both themes, as it is on paper.
const styles = StyleSheet.create({
  logo: { width: SIDE, height: SIDE, borderRadius: radius.field, backgroundColor: 'white' },
});
