import { auth } from './auth';
import { chat } from './chat';
import { common } from './common';
import { files } from './files';
import { home } from './home';
import { learning } from './learning';
import { manuals } from './manuals';
import { markdown } from './markdown';
import { news } from './news';
import { notifications } from './notifications';
import { outbox } from './outbox';
import { people } from './people';
import { privacy } from './privacy';
import { profile } from './profile';
import { reports } from './reports';
import { search } from './search';
import { tickets } from './tickets';
import { video } from './video';
import { wordImport } from './word-import';

export const en = {
  auth,
  chat,
  common,
  files,
  home,
  learning,
  manuals,
  markdown,
  news,
  notifications,
  outbox,
  people,
  privacy,
  profile,
  reports,
  search,
  tickets,
  video,
  wordImport,
};
