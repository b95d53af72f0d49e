import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/Button';
import { PagedList } from '@/components/list/List';
import { Row } from '@/components/list/Row';
import { SearchBox } from '@/components/list/SearchBox';
import { Screen } from '@/components/Screen';
import { useJobsInfiniteQuery } from '@/features/jobs/queries';
import { JOB_STATUS_LABELS } from '@/lib/common/labels';
import type { TabProps } from '@/navigation/types';
import { JOB_CHOICES, NO_JOBS } from '@/screens/jobs/jobChoices';

export function JobsScreen({ navigation }: TabProps<'Jobs'>): ReactElement {
  const [search, setSearch] = useState('');
  const jobs = useJobsInfiniteQuery({ search, status: null });
  const create = (): void => navigation.navigate('JobForm');

  return (
    <Screen
      title="Jobs"
      scrolls={false}
      actions={<IconButton icon={Plus} label="New job" onPress={create} />}
      pinned={<SearchBox label="Search jobs" onSearch={setSearch} />}
    >
      <PagedList
        query={jobs}
        render={(job) => (
          <Row
            {...JOB_CHOICES.rowOf(job)}
            pill={{ label: JOB_STATUS_LABELS[job.status] }}
            onPress={() => navigation.navigate('Job', { jobId: job.id })}
          />
        )}
        empty={{ ...NO_JOBS, action: { label: 'Create job', onPress: create } }}
        filtered={search !== ''}
      />
    </Screen>
  );
}
