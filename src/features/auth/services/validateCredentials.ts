import type {LoginRequest} from '@core/api/generated';

export type CredentialErrors = Partial<Record<keyof LoginRequest, string>>;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

export function validateCredentials({email, password}: LoginRequest): CredentialErrors {
  const errors: CredentialErrors = {};
  if (!email) {
    errors.email = 'Enter your work email.';
  } else if (!EMAIL_PATTERN.test(email)) {
    errors.email = 'Enter a full email, like name@company.com.';
  }
  if (!password) {
    errors.password = 'Enter your password.';
  }
  return errors;
}
