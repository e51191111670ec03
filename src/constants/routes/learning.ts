type OfCourse = { courseId: string };

export type LearningRoutes = {
  Course: OfCourse;
  Lesson: OfCourse & { lessonId: string };
  FinalTest: OfCourse;
  DailyReview: undefined;
  MyProgress: undefined;
  ManageCourses: undefined;
  CourseBuilder: OfCourse;
  /** `part` is a lesson's id, or `final-test`. */
  CoursePreview: OfCourse & { part?: string };
  CourseReport: OfCourse;
};
