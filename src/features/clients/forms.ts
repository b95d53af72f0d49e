import { z } from 'zod';

import type { ClientDetails } from '@/domain/clients/types';
import { email, optionalText, phone, requiredText } from '@/features/common/fields';

export const clientSchema: z.ZodType<ClientDetails, ClientDetails> = z.object({
  name: requiredText("Enter the client's name."),
  email: email(),
  phone: phone(),
  address: optionalText(),
});
