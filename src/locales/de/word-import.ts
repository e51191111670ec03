import type { wordImport as english } from '../en/word-import';

export const wordImport: typeof english = {
  title: 'Handbücher importieren',
  document: 'Dokument',
  takes:
    'Ein Word-Dokument (.docx) oder eine Markdown-Datei (.md) bis {{most}} MB. Überschriften, Listen, Tabellen, Links und Bilder bleiben erhalten.',
  chooseAnother: 'Andere Datei wählen',
  result: 'Was daraus wird',
  split: 'In Kapitel aufteilen',
  splitHint: 'Jede Überschrift der obersten Ebene beginnt einen eigenen Entwurf in einer neuen Kategorie.',
  categoryName: 'Name der neuen Kategorie',
  start: 'Importieren',
  reading: 'Das Dokument wird gelesen …',
  writing: 'Entwurf {{number}} von {{total}} wird gespeichert …',
  mayLeave: 'Sie können diese Seite verlassen. Der Import läuft weiter und wartet hier auf Sie.',
  check:
    'Bisher sieht das nur die Redaktion. Öffnen Sie einen Entwurf zum Prüfen oder Bearbeiten und geben Sie dann frei.',
  drafts_one: '1 Entwurf',
  drafts_other: '{{count, number}} Entwürfe',
  lost: 'Nicht übernommen',
  nothingLost: 'Bis auf Schriften, Farben und Seitenlayout wurde alles übernommen.',
  examples: 'Zum Beispiel: {{examples}}',
  release: {
    action_one: 'Freigeben',
    action_other: 'Alle {{count, number}} freigeben',
    title_one: 'Dieses Handbuch freigeben?',
    title_other: '{{count, number}} Handbücher freigeben?',
    message:
      'Was Sie freigeben, können alle Mitarbeitenden lesen. Änderungen brauchen danach eine neue Version.',
    done: 'Freigegeben',
  },
  keep: {
    action_one: 'Als Entwurf behalten',
    action_other: 'Als Entwürfe behalten',
    done: 'Unter „Entwürfe“ abgelegt',
  },
  discard: {
    action: 'Import verwerfen',
    title: 'Diesen Import verwerfen?',
    message: 'Seine Entwürfe werden gelöscht, auch Ihre Änderungen daran.',
  },
  losses: {
    images: {
      what: 'Bilder',
      how: 'Weggelassen: Sie liegen nicht in der Datei selbst, sind größer als 10 MB oder nicht JPEG, PNG, WebP oder GIF. Fügen Sie sie im Editor ein.',
    },
    drawings: {
      what: 'Diagramme und Formen',
      how: 'Weggelassen. Speichern Sie sie als Bild und fügen Sie sie im Editor ein.',
    },
    objects: {
      what: 'Eingebettete Dateien',
      how: 'Tabellenblätter und andere eingebettete Dateien wurden weggelassen.',
    },
    equations: { what: 'Formeln', how: 'Weggelassen. Tippen Sie sie ab oder fügen Sie sie als Bild ein.' },
    other: {
      what: 'Besondere Zeichen und Elemente',
      how: 'Weggelassen. Vergleichen Sie die Entwürfe mit dem Original.',
    },
    trackedChanges: {
      what: 'Nachverfolgte Änderungen',
      how: 'Der Text lautet so, als wären alle angenommen worden.',
    },
    hiddenText: { what: 'Ausgeblendeter Text', how: 'Weggelassen, wie im Druck.' },
    comments: { what: 'Kommentare', how: 'Weggelassen.' },
    emptyChapters: { what: 'Kapitel ohne Text', how: 'Für sie wurde kein Entwurf angelegt.' },
    html: { what: 'HTML-Tags', how: 'Sie erscheinen als Text. Entfernen Sie sie im Editor.' },
    tableLayout: {
      what: 'Verbundene Zellen und Tabellen in Tabellen',
      how: 'Diese Tabellen sind jetzt einfache Raster, mit ihrem ganzen Text.',
    },
    footnotes: { what: 'Fußnoten', how: 'Ihr Text steht jetzt in Klammern an der Stelle des Verweises.' },
    links: { what: 'Links innerhalb des Dokuments oder zu anderen Dateien', how: 'Ihr Text blieb erhalten.' },
    headers: { what: 'Kopf- und Fußzeilen', how: 'Weggelassen, da ein Handbuch keine Seiten hat.' },
    contents: {
      what: 'Inhaltsverzeichnis',
      how: 'Jedes Handbuch erhält ein eigenes aus seinen Überschriften.',
    },
    frontMatter: { what: 'Front Matter', how: 'Die Einstellungen am Anfang der Datei wurden weggelassen.' },
  },
  refusals: {
    wrongType:
      'Das ist weder ein Word-Dokument (.docx) noch eine Markdown-Datei (.md). Speichern Sie es in einem dieser Formate.',
    oldWord:
      'Das ist das alte Word-Format .doc. Öffnen Sie die Datei in Word und speichern Sie sie als .docx.',
    encrypted:
      'Dieses Dokument ist durch ein Kennwort oder eine Vertraulichkeitsbezeichnung geschützt. Speichern Sie eine Kopie ohne Schutz.',
    damaged:
      'Dieses Dokument ist beschädigt oder unvollständig. Öffnen Sie es in Word und speichern Sie es neu.',
    empty: 'Dieses Dokument enthält keinen Text zum Importieren.',
    tooLargeUnzipped:
      'Entpackt ist dieses Dokument größer als {{most}} MB. Komprimieren Sie die Bilder oder teilen Sie es auf mehrere Dateien auf.',
    tooMuchText:
      'Dieses Dokument enthält mehr als {{most}} MB Text und Formatierung. Teilen Sie es auf mehrere Dateien auf.',
    tooManyChapters: 'Dieses Dokument hat mehr als {{most}} Kapitel. Teilen Sie es auf mehrere Dateien auf.',
    tooManyImages:
      'Dieses Dokument hat mehr als {{most, number}} Bilder. Teilen Sie es auf mehrere Dateien auf.',
    tooLongForOne:
      'Das sind mehr als die {{most, number}} Zeichen, die ein Handbuch fasst. Teilen Sie es in Kapitel auf.',
    chapterTooLong:
      '„{{title}}“ hat mehr als die {{most, number}} Zeichen, die ein Handbuch fasst. Fügen Sie eine weitere Überschrift der obersten Ebene ein.',
    noHeadings:
      'Dieses Dokument hat keine Überschriften zum Aufteilen. Geben Sie den Kapiteln eine Überschriften-Formatvorlage oder importieren Sie es als einen Entwurf.',
    gaveUp:
      'Der Server konnte diesen Import nicht abschließen. Laden Sie das Dokument erneut hoch oder teilen Sie es auf mehrere Dateien auf.',
    unfinished:
      'Ihr voriger Import ist noch offen. Geben Sie ihn zuerst frei, behalten oder verwerfen Sie ihn.',
  },
};
