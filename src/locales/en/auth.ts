export const auth = {
  email: 'E-mail address',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least {{limit}} characters.',
  setPassword: 'Set password and sign in',
  reveal: 'Show what is typed',
  conceal: 'Hide what is typed',
  toSignIn: 'Go to sign-in',
  toHome: 'Go to Home',
  entering: 'Signing you in',
  signedInAs: '{{name}} is signed in on this device. Sign out first to use this link.',
  switchTo: {
    light: 'Switch to the light theme',
    dark: 'Switch to the dark theme',
  },
  signIn: {
    title: 'Welcome back',
    lead: 'Use the address that your invitation went to.',
    action: 'Sign in',
  },
  signOut: {
    title: 'Sign out?',
    message: 'Your offline copies and drafts will be removed from this device.',
    action: 'Sign out',
  },
  forgot: {
    link: 'Forgot your password?',
    title: 'Forgotten password',
    lead: 'We will mail you a link to choose a new one.',
    action: 'Send the link',
    sent: 'If {{email}} has an account, a link is on its way. It works for an hour. If you have never signed in, use the link in your invitation instead.',
  },
  invite: {
    title: 'Accept your invitation',
    openApp: 'Open in the phone app',
  },
  reset: {
    title: 'Choose a new password',
  },
  missingSettings: {
    title: 'Settings are missing',
    lead: 'Branchline was built without valid values for these settings. Set them and build it again.',
  },
  errors: {
    wrongPassword: 'The e-mail address or the password is wrong.',
    disabled: 'This account has been disabled. Please contact your head office.',
    tooManyAttempts: 'Too many attempts. Wait a few minutes, or choose a new password.',
    resetLinkSpent: 'This link has expired or was already used. Ask for a new one on the sign-in screen.',
  },
  refusals: {
    inviteUnknown:
      'This invitation is no longer valid. Use the link in your newest invitation, or ask your head office for one.',
    inviteExpired: 'This invitation has expired after {{days}} days. Ask your head office to send it again.',
    inviteUsed: 'This invitation was already used. Sign in with your password.',
  },
};
