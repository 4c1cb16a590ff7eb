import { emailSchema } from '@calebasse/core';
import { z } from 'zod/v3';

const MIN_PASSWORD_LENGTH = 8;

export const emailFormSchema = z.object({ email: emailSchema });
export const newPasswordFormSchema = z.object({
  password: z.string().min(MIN_PASSWORD_LENGTH),
});
export const signUpFormSchema = emailFormSchema.extend(newPasswordFormSchema.shape);
export const signInFormSchema = emailFormSchema.extend({
  password: z.string().min(1),
});

export type Credentials = z.infer<typeof signInFormSchema>;
