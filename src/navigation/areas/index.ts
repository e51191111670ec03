import { chat } from './chat';
import { learning } from './learning';
import { manuals } from './manuals';
import { news } from './news';
import { people } from './people';
import { privacy } from './privacy';
import { profile } from './profile';
import { reports } from './reports';
import { search } from './search';
import { tickets } from './tickets';
import { wordImport } from './word-import';

/** In the order of their tabs, widgets and shortcuts. */
export const areas = [
  news,
  reports,
  chat,
  tickets,
  learning,
  manuals,
  wordImport,
  search,
  people,
  privacy,
  profile,
];
