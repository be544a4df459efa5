import { z } from 'zod';

export const recordIdSchema = z.guid();
