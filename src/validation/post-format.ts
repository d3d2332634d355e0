import { z } from 'zod';
import { POST_FORMATS } from '../domain/post';

export const postFormatSchema = z.enum(POST_FORMATS).default('reddit');
