import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAction } from '@/features/common/hooks';
import { recoverCapture } from '@/features/receipts/capture';
import type { Navigation } from '@/navigation/types';

/** Opens the form for a photo that was taken while Android had killed the app. It draws nothing. */
export function ResumeCapture(): null {
  const navigation = useNavigation<Navigation>();
  const recover = useAction(recoverCapture);
  useEffect(() => {
    recover().then((opening) => opening && navigation.navigate('ReceiptForm', opening), console.error);
  }, [recover, navigation]);
  return null;
}
