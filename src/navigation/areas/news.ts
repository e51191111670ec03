import IconNews from '@tabler/icons-react-native/IconNews';

import { NewsWidgets } from '@/components/news/news-widgets';
import { useNewsBadge } from '@/hooks/news/use-feed';
import { useOfflineNews } from '@/hooks/news/use-offline-news';
import { receiptKind } from '@/services/news/receipts';

import type { AppArea } from '../area';
import { lazyScreen } from '../lazy-screen';

export const news: AppArea = {
  tab: {
    name: 'News',
    path: 'news',
    title: 'news.title',
    icon: IconNews,
    access: 'signedIn',
    useBadge: useNewsBadge,
    component: lazyScreen('NewsScreen'),
  },
  screens: [
    {
      name: 'Post',
      path: 'news/:postId',
      title: 'news.post',
      tab: 'News',
      access: 'signedIn',
      component: lazyScreen('PostScreen'),
    },
    {
      name: 'ManageNews',
      path: 'news/manage',
      title: 'news.manage.title',
      tab: 'News',
      access: 'editor',
      component: lazyScreen('ManageNewsScreen'),
    },
    {
      name: 'NewPost',
      path: 'news/new',
      title: 'news.editor.new',
      tab: 'News',
      access: 'editor',
      component: lazyScreen('NewPostScreen'),
    },
    {
      name: 'EditPost',
      path: 'news/:postId/edit',
      title: 'news.editor.edit',
      tab: 'News',
      access: 'editor',
      component: lazyScreen('EditPostScreen'),
    },
  ],
  widgets: [{ access: 'signedIn', component: NewsWidgets }],
  shortcuts: [
    {
      access: 'editor',
      title: 'news.manage.title',
      hint: 'news.manage.hint',
      icon: IconNews,
      path: '/news/manage',
    },
  ],
  background: [{ access: 'signedIn', useWork: useOfflineNews }],
  outbox: [receiptKind],
};
