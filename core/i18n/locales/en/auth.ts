export const auth = {
  tagline: 'Attendance, leave, tasks and teaching for your university.',
  email: 'University e-mail',
  password: 'Password',
  signIn: 'Sign in',
  forgotPassword: 'Forgot password?',
  invitationHint: 'New here? HR sends your invitation by e-mail.',
  reset: {
    title: 'Reset password',
    introduction: 'Enter your university e-mail and we will send a link to choose a new password.',
    submit: 'Send link',
    sentTitle: 'Check your inbox',
    sentMessage:
      'If {{email}} belongs to a staff account, a link is on its way. It works for 1 hour.',
    backToSignIn: 'Back to sign-in',
  },
  change: {
    title: 'Change password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    newPasswordHint: 'At least 8 characters.',
    confirmation: 'Repeat new password',
    mismatch: 'The two passwords are different.',
    otherDevices: 'Your other devices will be signed out.',
    submit: 'Save password',
    saved: 'Password changed',
  },
};

export const authErrors = {
  invalid_credentials: 'Wrong password. Try again or reset it.',
  account_not_linked: 'Account not linked to a staff record',
  account_deactivated: 'This account has been deactivated. Contact HR.',
  password_token_invalid: 'This link has expired. Ask for a new one.',
  current_password_incorrect: 'This is not your current password.',
};
