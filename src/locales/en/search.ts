export const search = {
  title: 'Search',
  everything: 'Search manuals, news and courses',
  onlyNews: 'Search the news',
  kinds: { manual: 'Manual', post: 'News', course: 'Course' },
  filters: { all: 'All', manual: 'Manuals', post: 'News', course: 'Courses' },
  count_one: '{{count, number}} result',
  count_other: '{{count, number}} results',
  indexing: 'Still searching…',
  newsIncomplete: 'The news could not be brought up to date, so some posts may be missing here.',
  start: {
    title: 'What are you looking for?',
    message: 'A word, or part of one, is enough. The search works without a connection too.',
  },
  none: { title: 'Nothing found', message: 'Try fewer words, or another word for the same thing.' },
};
