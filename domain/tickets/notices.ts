import type { Notice } from '../notifications/notice';

const about = (en: string, de: string): Notice => ({
  toggle: 'tickets',
  en: ({ subject }) => ({ title: en, body: subject }),
  de: ({ subject }) => ({ title: de, body: subject }),
});

const from = (en: string, de: string): Notice => ({
  toggle: 'tickets',
  en: ({ subject, actor }) => ({ title: actor ? `${en} from ${actor}` : en, body: subject }),
  de: ({ subject, actor }) => ({ title: actor ? `${de} von ${actor}` : de, body: subject }),
});

export const ticketsNotices = {
  'tickets.raise': from('New ticket', 'Neues Ticket'),
  'tickets.reply': from('Reply', 'Antwort'),
  'tickets.note': from('Internal note', 'Interne Notiz'),
  'tickets.ask': from('Question', 'Rückfrage'),
  'tickets.assign': about('Your ticket has been assigned', 'Ihr Ticket wurde zugewiesen'),
  'tickets.handed': about('A ticket was assigned to you', 'Ihnen wurde ein Ticket zugewiesen'),
  'tickets.resolve': about('Ticket resolved', 'Ticket gelöst'),
  'tickets.reopen': about('Ticket reopened', 'Ticket wieder geöffnet'),
  'tickets.close': about('Ticket closed', 'Ticket geschlossen'),
} satisfies Record<string, Notice>;
