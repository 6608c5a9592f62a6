import { idSchema } from '@brassard/domain/fields';
import * as z from 'zod';

export const config = { access: 'staff' } as const;
export const params = z.object({ id: idSchema });
