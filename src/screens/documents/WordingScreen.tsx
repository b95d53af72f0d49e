import { useEffect, type ReactElement } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { useAction, useReadAgain } from '@/features/common/hooks';
import { useSchemaForm } from '@/features/common/useSchemaForm';
import { setWording } from '@/features/documents/drafts';
import { wordingSchema, type Wording } from '@/features/documents/forms';
import { useAutosave } from '@/features/documents/useAutosave';

import { withDocument, type DocumentProps } from './withDocument';

export const WordingScreen = withDocument<'DocumentWording'>('Notes and terms', WordingFields);

function WordingFields({ view: { document }, navigation }: DocumentProps<'DocumentWording'>): ReactElement {
  const form = useSchemaForm(wordingSchema, { notes: document.notes, terms: document.terms });
  const { control } = form;
  const save = useAction(setWording);
  const readAgain = useReadAgain();
  useEffect(() => readAgain, [readAgain]);

  const problem = useAutosave(form, async (typed) => {
    if (!(await form.trigger())) return;
    await save(document.id, wordingSchema.parse(typed));
    // Leaving asks only about what has been typed since.
    form.resetDefaultValues(typed);
  });

  async function finish(wording: Wording): Promise<void> {
    await save(document.id, wording);
    navigation.goBack();
  }

  return (
    <FormScreen title="Notes and terms" form={form} onSave={finish} saveLabel="Done">
      {problem !== null && <Notice tone="danger">{problem}</Notice>}
      <TextField control={control} name="notes" label="Notes" hint="Your client sees these." multiline />
      <TextField
        control={control}
        name="terms"
        label="Terms"
        hint="Your usual terms can be saved in Settings."
        multiline
      />
    </FormScreen>
  );
}
