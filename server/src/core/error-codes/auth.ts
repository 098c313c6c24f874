export const authErrorStatuses = {
  invalid_credentials: 401,
  account_not_linked: 403,
  account_deactivated: 403,
  password_token_invalid: 422,
  current_password_incorrect: 422,
} as const;
