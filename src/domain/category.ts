import { MAX_CATEGORY_NAME_LENGTH } from '@/constants/limits';

import { createRequiredTextSchema } from './schemas';

export interface Category {
  id: string;
  name: string;
}

export const categoryNameSchema = createRequiredTextSchema(
  'category name',
  MAX_CATEGORY_NAME_LENGTH,
);
