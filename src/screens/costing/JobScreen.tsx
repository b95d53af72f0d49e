import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states/Loaded';
import { Text } from '@/components/Text';
import { useJobQuery } from '@/features/jobs/queries';
import type { RouteProps } from '@/navigation/types';

export function JobScreen({ route }: RouteProps<'Job'>): ReactElement {
  return (
    <Loaded query={useJobQuery(route.params.jobId)} screenTitle="Job">
      {(job) => (
        <Screen title={job.name}>
          <Text>{job.clientName}</Text>
        </Screen>
      )}
    </Loaded>
  );
}
