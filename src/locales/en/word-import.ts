export const wordImport = {
  title: 'Import manuals',
  document: 'Document',
  takes:
    'A Word document (.docx) or Markdown file (.md) of up to {{most}} MB. Headings, lists, tables, links and images are kept.',
  chooseAnother: 'Choose another file',
  result: 'What it becomes',
  split: 'Split into chapters',
  splitHint: 'Each top-level heading starts a draft of its own, in a new category.',
  categoryName: 'Name of the new category',
  start: 'Import',
  reading: 'Reading the document…',
  writing: 'Saving draft {{number}} of {{total}}…',
  mayLeave: 'You can leave this screen. The import goes on, and waits for you here.',
  check: 'Only editors can see this so far. Open a draft to check or edit it, then release.',
  drafts_one: '1 draft',
  drafts_other: '{{count, number}} drafts',
  lost: 'Not carried over',
  nothingLost: 'Everything was carried over, apart from fonts, colours and page layout.',
  examples: 'For example: {{examples}}',
  release: {
    action_one: 'Release',
    action_other: 'Release all {{count, number}}',
    title_one: 'Release this manual?',
    title_other: 'Release {{count, number}} manuals?',
    message: 'All staff can read what you release. After that, a change takes a new version.',
    done: 'Released',
  },
  keep: {
    action_one: 'Keep as a draft',
    action_other: 'Keep as drafts',
    done: 'Kept under Drafts',
  },
  discard: {
    action: 'Discard this import',
    title: 'Discard this import?',
    message: 'Its drafts are deleted, with any changes that you have made to them.',
  },
  losses: {
    images: {
      what: 'Images',
      how: 'Left out: they are not in the file itself, are over 10 MB, or are not JPEG, PNG, WebP or GIF. Add them in the editor.',
    },
    drawings: {
      what: 'Charts, diagrams and shapes',
      how: 'Left out. Save them as pictures and add them in the editor.',
    },
    objects: { what: 'Embedded files', how: 'Spreadsheets and other embedded files were left out.' },
    equations: { what: 'Equations', how: 'Left out. Type them in, or add them as pictures.' },
    other: { what: 'Special symbols and elements', how: 'Left out. Compare the drafts with the original.' },
    trackedChanges: { what: 'Tracked changes', how: 'The text reads as if all of them had been accepted.' },
    hiddenText: { what: 'Hidden text', how: 'Left out, as it is in print.' },
    comments: { what: 'Comments', how: 'Left out.' },
    emptyChapters: { what: 'Chapters without text', how: 'No draft was made for them.' },
    html: { what: 'HTML tags', how: 'They show as plain text. Remove them in the editor.' },
    tableLayout: {
      what: 'Merged cells and tables within tables',
      how: 'These tables became plain grids, with all their text.',
    },
    footnotes: { what: 'Footnotes', how: 'Their text now stands in brackets where they were referred to.' },
    links: { what: 'Links within the document or to other files', how: 'Their text was kept.' },
    headers: { what: 'Headers and footers', how: 'Left out, since a manual has no pages.' },
    contents: { what: 'Table of contents', how: 'Each manual gets its own, made from its headings.' },
    frontMatter: { what: 'Front matter', how: 'The settings at the top of the file were left out.' },
  },
  refusals: {
    wrongType: 'This is neither a Word document (.docx) nor a Markdown file (.md). Save it as one of these.',
    oldWord: 'This is in Word’s old .doc format. Open it in Word and save it as .docx.',
    encrypted: 'This document is protected by a password or a sensitivity label. Save a copy without it.',
    damaged: 'This document is damaged or incomplete. Open it in Word and save it again.',
    empty: 'This document has no text to import.',
    tooLargeUnzipped:
      'Unpacked, this document is larger than {{most}} MB. Compress its pictures, or divide it into several files.',
    tooMuchText:
      'This document holds more than {{most}} MB of text and formatting. Divide it into several files.',
    tooManyChapters: 'This document has more than {{most}} chapters. Divide it into several files.',
    tooManyImages: 'This document has more than {{most, number}} images. Divide it into several files.',
    tooLongForOne:
      'This is longer than the {{most, number}} characters that one manual holds. Split it into chapters.',
    chapterTooLong:
      '“{{title}}” is longer than the {{most, number}} characters that one manual holds. Give it another top-level heading.',
    noHeadings:
      'This document has no headings to split it by. Give its chapters a heading style, or import it as one draft.',
    gaveUp:
      'The server could not finish this import. Upload the document again, or divide it into several files.',
    unfinished: 'Your previous import is still open. Release, keep or discard it first.',
  },
};
