import { emailSchema } from '@calebasse/core';
import * as z from 'zod/mini';

const MIN_PASSWORD_LENGTH = 8;

export const emailFormSchema = z.object({ email: emailSchema });
export const newPasswordFormSchema = z.object({
  password: z.string().check(z.minLength(MIN_PASSWORD_LENGTH)),
});
export const signUpFormSchema = z.extend(emailFormSchema, newPasswordFormSchema.shape);
export const signInFormSchema = z.extend(emailFormSchema, {
  password: z.string().check(z.minLength(1)),
});

export type Credentials = z.infer<typeof signInFormSchema>;
