import { z } from 'zod';
import { MIN_PASSWORD_LENGTH } from '../../../domain/limits';

export const emailSchema = z.string().trim().toLowerCase().min(1).pipe(z.email());
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH);

export interface Credentials {
  email: string;
  password: string;
}
