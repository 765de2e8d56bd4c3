import { object, string } from 'yup';

import { defineText } from './fieldRules';

export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const MAX_MESSAGE_LENGTH = 5000;
const EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';

// yup accepts a domain without a dot, and the server does not.
const email = defineText(MAX_EMAIL_LENGTH)
  .required(EMAIL_MESSAGE)
  .email(EMAIL_MESSAGE)
  .matches(/@.+\./, EMAIL_MESSAGE);

export const emailSchema = object({ email });

export const codeSchema = object({
  code: string().length(CODE_LENGTH, `Enter all ${CODE_LENGTH} digits.`),
});

export const supportSchema = object({
  email,
  message: defineText(MAX_MESSAGE_LENGTH).required('Tell us how we can help.'),
});

/** A pasted code can come with spaces or the words around it. */
export function extractCode(text) {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
