import type { CourseContent, Lesson } from '@domain/learning/course';

export const cardLesson = (id: string, title: string, cards: Record<string, string>): Lesson => ({
  id,
  kind: 'cards',
  title,
  cards: Object.entries(cards).map(([front, back], index) => ({ id: `${id}c${index + 1}`, front, back })),
  videoUrl: null,
  durationSec: null,
});

export const cleanHands = cardLesson('hands', 'Clean hands', {
  'How long do you wash your hands?': 'At least 20 seconds, with soap and warm water.',
  'You have just taken cash. What comes before the next roll?':
    'Tongs or a fresh glove. Never the same hand.',
  'Which plaster goes on a cut?': 'A blue one from the first-aid box, with a glove over it.',
});

export const coldChain = cardLesson('cold', 'The cold chain', {
  'How warm may the cake counter get?': '7 °C at most.',
  'When do you log the fridge temperatures?': 'At opening and at 2 pm.',
  'A delivery of cream arrives at 11 °C. What now?':
    'Refuse it, note that on the delivery slip and raise a ticket.',
  'How long may a filled roll stay on display?': 'Four hours, chilled.',
});

export const hygiene: CourseContent = {
  title: 'Hygiene at the counter',
  description:
    'What everyone at Korn & Kruste needs to know before their first shift. It takes about ten minutes.',
  passMark: 80,
  lessons: [cleanHands, coldChain],
  questions: [
    {
      id: 'q1',
      text: 'How long does washing your hands take?',
      options: ['5 seconds', '10 seconds', '20 seconds'],
      correctIdx: [2],
      lessonId: 'hands',
    },
    {
      id: 'q2',
      text: 'What may touch a roll after you have taken cash?',
      options: ['Tongs', 'The same hand', 'A fresh glove'],
      correctIdx: [0, 2],
      lessonId: 'hands',
    },
    {
      id: 'q3',
      text: 'What is the limit for the cake counter?',
      options: ['7 °C', '10 °C', '12 °C'],
      correctIdx: [0],
      lessonId: 'cold',
    },
    {
      id: 'q4',
      text: 'Cream arrives at 11 °C. What do you do?',
      options: ['Chill it quickly', 'Refuse it'],
      correctIdx: [1],
      lessonId: 'cold',
    },
    {
      id: 'q5',
      text: 'When does a filled roll leave the display?',
      options: ['After four hours', 'At closing time'],
      correctIdx: [0],
      lessonId: 'cold',
    },
  ],
};

export const espresso = cardLesson('espresso', 'The house espresso', {
  'How much coffee goes into a double?': '18 g.',
  'How long should it run?': '25 to 30 seconds.',
  'It ran through in 15 seconds. What do you change?': 'Grind finer.',
});

export const coffee: CourseContent = {
  title: 'Coffee basics',
  description: 'The same good cup in every café.',
  passMark: 80,
  lessons: [
    espresso,
    cardLesson('milk', 'Steaming milk', {
      'How hot is milk for a cappuccino?': '60 to 65 °C.',
      'What do you do with the wand after each jug?': 'Wipe it and purge it.',
    }),
  ],
  questions: [],
};

export const complaints: CourseContent = {
  title: 'When a guest complains',
  description: '',
  passMark: 80,
  lessons: [
    cardLesson('listen', 'Listen first', {
      'What is your first sentence?': '“Thank you for telling me.”',
      'What may you offer without asking?': '',
    }),
  ],
  questions: [],
};
