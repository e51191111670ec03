import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  title: 'Ihre Daten',
  reason: 'Grund',
  states: {
    pending: 'Offen',
    deleting: 'Wird gelöscht',
    done: 'Gelöscht',
    rejected: 'Abgelehnt',
  },
  download: {
    title: 'Meine Daten herunterladen',
    hint: 'Ihre eigenen Einträge und Dateien als ZIP-Datei',
    gathering: 'Ihre Daten werden zusammengestellt …',
    receiving: 'Wird heruntergeladen …',
  },
  request: {
    title: 'Datenlöschung beantragen',
    hint: 'Sehen Sie vorab, was gelöscht wird und was bleibt',
    intro:
      'Ein Admin entscheidet über Ihren Antrag, die Antwort erhalten Sie per E-Mail. Wenn Sie eine Kopie Ihrer Daten möchten, laden Sie sie vorher herunter.',
    action: 'Löschung beantragen',
    question: 'Löschung Ihrer Daten beantragen?',
    consequence:
      'Sobald ein Admin zustimmt, werden Sie abgemeldet. Ihr Konto lässt sich nicht wiederherstellen.',
    send: 'Antrag senden',
    pending:
      'Ihr Antrag vom {{date}} wartet auf einen Admin. Die Antwort erhalten Sie per E-Mail. Bis dahin können Sie Branchline weiter nutzen.',
    filed:
      'Ihre Zentrale hat am {{date}} die Löschung Ihres Kontos beantragt. Wenn Sie eine Kopie Ihrer Daten möchten, laden Sie sie jetzt herunter.',
    rejected: 'Der Antrag vom {{date}} wurde aus diesem Grund abgelehnt:',
    withdraw: 'Antrag zurückziehen',
  },
  effects: {
    goes: 'Das wird gelöscht',
    account: 'Ihr Zugang, Ihr Name, Ihre E-Mail-Adresse und Ihr Foto',
    devices: 'Ihre Mitteilungen, Einstellungen und Geräte',
    learning: 'Ihr Lernfortschritt und Ihre Testergebnisse',
    stays: 'Das bleibt, ohne Ihren Namen',
    receipts: 'Ihre Lesebestätigungen, damit frühere Berichte ihre Zahlen behalten',
    messages: 'Ihre Nachrichten, Tickets und Kommentare samt Anhängen, angezeigt als „$t(common.formerUser)“',
    content: 'Beiträge, Handbücher, Kurse und Gruppen, die Sie angelegt haben',
    typed: 'Getippter Text wird nicht verändert: Ein Name innerhalb einer Nachricht bleibt dort stehen',
  },
  admin: {
    title: 'Löschanträge',
    hint: 'Daten einer Person löschen oder den Antrag ablehnen',
    waiting: 'Ein Löschantrag wartet auf eine Entscheidung',
    requestedOn: 'Beantragt am {{date}}',
    filedOn: 'Von einem Admin gestellt am {{date}}',
    decidedOn: 'Erledigt am {{date}}',
    process: 'Konto löschen',
    question: '{{name}} endgültig löschen?',
    consequence:
      'Zugang, Profil und Lernfortschritt werden gelöscht. Nachrichten, Tickets und Kommentare bleiben als „$t(common.formerUser)“ erhalten. Das lässt sich nicht rückgängig machen.',
    deleteForGood: 'Endgültig löschen',
    started: 'Die Löschung hat begonnen. Die Person erhält eine E-Mail.',
    reject: 'Ablehnen',
    rejectTitle: 'Antrag ablehnen',
    reasonHint: 'Die Person erhält den Grund per E-Mail und sieht ihn in ihrem Profil.',
    reasonShown: 'Die Person sieht den Grund in ihrem Profil.',
    file: 'Löschantrag stellen',
    fileQuestion: 'Löschantrag für {{name}} stellen?',
    fileConsequence: 'Gelöscht wird erst, wenn ein Admin den Antrag bearbeitet.',
    fileAction: 'Antrag stellen',
    openRequest: 'Löschantrag öffnen',
    empty: {
      pending: 'Nichts zu entscheiden',
      done: 'Noch niemand gelöscht',
      rejected: 'Keine abgelehnten Anträge',
      message:
        'Anträge werden im Profil gestellt. Für Ausgeschiedene stellen Sie den Antrag auf deren Seite unter „Personen“.',
    },
  },
  refusals: {
    noRequest: 'Dieser Antrag wurde inzwischen zurückgezogen oder entschieden.',
    beingDeleted: 'Diese Person wird gerade gelöscht. Das lässt sich nicht mehr anhalten.',
  },
};
