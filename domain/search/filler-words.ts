import { termsOf } from './terms';

/** What a question or a complaint is made of besides its subject, in English and German. A search passes over these. */
export const FILLER_WORDS = new Set(
  termsOf(`
    a about again an and any are at be but by can could do does doesn don for from has have help how i in is isn it my
    need no not of on or our please should since t that the this to today was we what when where which who why will
    with won would you your
    aber am auf aus bei bitte brauche brauchen das dem den der des die ein eine einem einen einer es für geht habe haben
    hat heute hilfe ich im ist kann kein keine man mehr mein meine mit muss nach nicht noch oder seit sich sind und uns
    unser unsere vom von wann warum wer wie wieder wir wird wo zu zum zur
  `),
);
