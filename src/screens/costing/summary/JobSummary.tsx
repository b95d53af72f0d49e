import { useState, type ReactElement } from 'react';

import { Column } from '@/components/Layout';
import type { JobFigures } from '@/domain/costing/figures';
import type { FigureName } from '@/lib/costing/workings';

import { AgreedPriceCard } from './AgreedPriceCard';
import { FigureTiles } from './FigureTiles';
import { MarginHero } from './MarginHero';
import { SpendingCard } from './SpendingCard';
import { WorkingSheet } from './WorkingSheet';

/** Whether the job is making money, and where the money went. */
export function JobSummary({ figures }: { figures: JobFigures }): ReactElement {
  // The name outlasts `open`, so that the sheet keeps its words as it slides away.
  const [asked, setAsked] = useState<{ name: FigureName; open: boolean }>({ name: 'margin', open: false });
  const explain = (name: FigureName): void => setAsked({ name, open: true });

  return (
    <Column>
      <MarginHero figures={figures} onPress={() => explain('margin')} />
      <FigureTiles figures={figures} onPress={explain} />
      <SpendingCard figures={figures} />
      {figures.agreedMinor > 0 && <AgreedPriceCard figures={figures} />}
      <WorkingSheet
        figures={figures}
        name={asked.name}
        visible={asked.open}
        onDismiss={() => setAsked({ ...asked, open: false })}
      />
    </Column>
  );
}
