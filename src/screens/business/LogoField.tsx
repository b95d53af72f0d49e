import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Button, IconButton } from '@/components/Button';
import { FieldFrame } from '@/components/form/Field';
import { Fill, Inline } from '@/components/Layout';
import { chooseLogo } from '@/features/business/actions';
import type { ProfileForm } from '@/features/business/forms';
import { useAction } from '@/features/common/hooks';

import { Logo } from './Logo';

export function LogoField({ control }: { control: Control<ProfileForm, unknown, unknown> }): ReactElement {
  const { value, onChange } = useController({ control, name: 'logoUri' }).field;
  const choose = useAction(chooseLogo);
  return (
    <FieldFrame label="Logo">
      <Inline gap="md">
        <Logo path={value} />
        <Fill>
          <Button
            look="tinted"
            label={value === null ? 'Add logo' : 'Change logo'}
            onPress={async () => onChange((await choose()) ?? value)}
          />
        </Fill>
        {value !== null && (
          <IconButton icon={Trash} tone="danger" label="Remove logo" onPress={() => onChange(null)} />
        )}
      </Inline>
    </FieldFrame>
  );
}
