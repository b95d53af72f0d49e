import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FeedbackProvider } from '@/components/feedback/FeedbackProvider';
import { EmptyState } from '@/components/states/EmptyState';
import { size } from '@/theme/metrics';

interface Props {
  reason?: string;
  onRetry: () => unknown;
  onShown?: () => void;
}

const UNKNOWN =
  'Nothing has been deleted. Free some space or restart the phone, then try again. Do not remove the app, as that removes your records.';

export function CannotOpen({ reason = UNKNOWN, onRetry, onShown }: Props): ReactElement {
  return (
    <FeedbackProvider>
      <ScrollView onLayout={() => onShown?.()} contentContainerStyle={styles.centre}>
        <EmptyState
          icon={DatabaseZap}
          tone="danger"
          title="Your records could not be opened"
          message={reason}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </ScrollView>
    </FeedbackProvider>
  );
}

const styles = StyleSheet.create({ centre: { flexGrow: 1, justifyContent: 'center', padding: size.gutter } });
