import IconSchool from '@tabler/icons-react-native/IconSchool';

import { LearningWidget } from '@/components/learning/learning-widget';
import { useLearningSync } from '@/hooks/learning/use-learning-sync';
import { useUnsavedCourses } from '@/hooks/learning/use-unsaved-courses';
import { progressKind, reviewKind } from '@/services/learning/outbox-kinds';

import type { AppArea } from '../area';
import { lazyScreen } from '../lazy-screen';

const forStaff = { access: 'staff', tab: 'Knowledge' } as const;
const forEditors = { access: 'editor', tab: 'Knowledge' } as const;

export const learning: AppArea = {
  widgets: [{ access: 'staff', component: LearningWidget }],
  background: [
    { access: 'staff', useWork: useLearningSync },
    { access: 'editor', useWork: useUnsavedCourses },
  ],
  outbox: [progressKind, reviewKind],
  shortcuts: [
    {
      access: 'editor',
      title: 'learning.manage.shortcut',
      hint: 'learning.manage.hint',
      icon: IconSchool,
      path: '/courses',
    },
  ],
  screens: [
    {
      ...forStaff,
      name: 'Course',
      path: 'courses/:courseId',
      title: 'learning.course.title',
      component: lazyScreen('CourseScreen'),
    },
    {
      ...forStaff,
      name: 'Lesson',
      path: 'courses/:courseId/lessons/:lessonId',
      title: 'learning.lesson',
      component: lazyScreen('LessonScreen'),
    },
    {
      ...forStaff,
      name: 'FinalTest',
      path: 'courses/:courseId/test',
      title: 'learning.test.title',
      component: lazyScreen('FinalTestScreen'),
    },
    {
      ...forStaff,
      name: 'DailyReview',
      path: 'review',
      title: 'learning.review.title',
      component: lazyScreen('DailyReviewScreen'),
    },
    {
      ...forStaff,
      name: 'MyProgress',
      path: 'my-progress',
      title: 'learning.progress.title',
      component: lazyScreen('MyProgressScreen'),
    },
    {
      ...forEditors,
      name: 'ManageCourses',
      path: 'courses',
      title: 'learning.manage.title',
      component: lazyScreen('ManageCoursesScreen'),
    },
    {
      ...forEditors,
      name: 'CourseBuilder',
      path: 'courses/:courseId/edit',
      title: 'learning.builder.title',
      component: lazyScreen('CourseBuilderScreen'),
    },
    {
      ...forEditors,
      name: 'CoursePreview',
      path: 'courses/:courseId/preview',
      title: 'learning.preview.title',
      component: lazyScreen('CoursePreviewScreen'),
    },
    {
      ...forEditors,
      name: 'CourseReport',
      path: 'courses/:courseId/report',
      title: 'learning.report.title',
      component: lazyScreen('CourseReportScreen'),
    },
  ],
};
