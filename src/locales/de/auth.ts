import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  email: 'E-Mail-Adresse',
  password: 'Passwort',
  newPassword: 'Neues Passwort',
  passwordHint: 'Mindestens {{limit}} Zeichen.',
  setPassword: 'Passwort festlegen und anmelden',
  reveal: 'Eingabe anzeigen',
  conceal: 'Eingabe verbergen',
  toSignIn: 'Zur Anmeldung',
  toHome: 'Zur Startseite',
  entering: 'Sie werden angemeldet',
  signedInAs:
    'Auf diesem Gerät ist {{name}} angemeldet. Melden Sie sich zuerst ab, um diesen Link zu nutzen.',
  switchTo: {
    light: 'Zum hellen Design wechseln',
    dark: 'Zum dunklen Design wechseln',
  },
  signIn: {
    title: 'Willkommen zurück',
    lead: 'Nutzen Sie die Adresse aus Ihrer Einladung.',
    action: 'Anmelden',
  },
  signOut: {
    title: 'Abmelden?',
    message: 'Ihre Offline-Kopien und Entwürfe werden von diesem Gerät entfernt.',
    action: 'Abmelden',
  },
  forgot: {
    link: 'Passwort vergessen?',
    title: 'Passwort vergessen',
    lead: 'Wir senden Ihnen einen Link, mit dem Sie ein neues wählen.',
    action: 'Link senden',
    sent: 'Falls es für {{email}} ein Konto gibt, ist ein Link unterwegs. Er gilt eine Stunde. Wenn Sie noch nie angemeldet waren, nutzen Sie stattdessen den Link aus Ihrer Einladung.',
  },
  invite: {
    title: 'Einladung annehmen',
    openApp: 'In der Handy-App öffnen',
  },
  reset: {
    title: 'Neues Passwort wählen',
  },
  missingSettings: {
    title: 'Einstellungen fehlen',
    lead: 'Branchline wurde ohne gültige Werte für diese Einstellungen gebaut. Setzen Sie sie und bauen Sie die App erneut.',
  },
  errors: {
    wrongPassword: 'Die E-Mail-Adresse oder das Passwort ist falsch.',
    disabled: 'Dieses Konto wurde deaktiviert. Bitte wenden Sie sich an Ihre Zentrale.',
    tooManyAttempts: 'Zu viele Versuche. Warten Sie einige Minuten oder wählen Sie ein neues Passwort.',
    resetLinkSpent:
      'Dieser Link ist abgelaufen oder wurde schon benutzt. Fordern Sie bei der Anmeldung einen neuen an.',
  },
  refusals: {
    inviteUnknown:
      'Diese Einladung gilt nicht mehr. Nutzen Sie den Link aus Ihrer neuesten Einladung oder bitten Sie Ihre Zentrale um eine neue.',
    inviteExpired:
      'Diese Einladung ist nach {{days}} Tagen abgelaufen. Bitten Sie Ihre Zentrale, sie erneut zu senden.',
    inviteUsed: 'Diese Einladung wurde schon benutzt. Melden Sie sich mit Ihrem Passwort an.',
  },
};
