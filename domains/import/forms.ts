import { z } from 'zod';

import { campusPointTextSchema } from '../unit/forms';

export const newUnitsFormSchema = z.object({ campusPoint: campusPointTextSchema });
