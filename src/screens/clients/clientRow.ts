import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';

import type { RowProps } from '@/components/list/Row';
import type { Client } from '@/domain/clients/types';
import { dotted } from '@/lib/common/format';

export const NO_CLIENTS = {
  icon: Users,
  title: 'No clients yet',
  message: 'Add the people and firms that you work for.',
};

export function clientRow({ name, phone, email, address }: Client): RowProps {
  return { icon: User, title: name, detail: dotted(phone || email, address) };
}
