    // ── Learning ──

    // The draft holds the right answers, so it is for editors alone.
    match /courses/{courseId} {
      function edited() {
        return ['title', 'description', 'passMark', 'lessons', 'questions', 'revision', 'updatedAt'];
      }

      // Rules cannot look inside lists. Publishing checks every lesson and question before a learner gets any.
      function isDraft(course) {
        return isText(course.title, 0, 200) && isText(course.description, 0, 2000)
          && course.passMark is int && course.passMark >= 0 && course.passMark <= 100
          && course.lessons is list && course.lessons.size() <= 50
          && course.questions is list && course.questions.size() <= 50
          && isId(course.revision) && course.updatedAt == request.time;
      }

      allow read: if isEditor();
      allow create: if isEditor() && isId(courseId) && isUser(incoming().ownerId)
        && hasExactly(incoming(), edited().concat(['ownerId', 'published', 'version', 'publishedRevision']))
        && incoming().published == false && incoming().version == 0 && incoming().publishedRevision == null
        && isDraft(incoming());
      allow update: if isEditor() && isUser(resource.data.ownerId) && changesOnly(edited()) && isDraft(incoming());
      allow delete: if isEditor() && isUser(resource.data.ownerId) && resource.data.version == 0;
    }

    // Only the published version of a course is here.
    match /courseVersions/{versionId} {
      allow read: if isStaff();
    }

    match /answerKeys/{versionId} {
      allow read: if isEditor();
    }

    function isLearnerOrEditor() {
      return (isUser(resource.data.userId) && isStaff()) || isEditor();
    }

    // The app reads before it merges, and must be told that there is nothing yet.
    function isOwnUnstartedLesson(recordId) {
      return isStaff() && resource == null && isUser(recordId.split('_')[recordId.split('_').size() - 1]);
    }

    function writesOwnLesson(recordId, fields) {
      let record = incoming();
      return isStaff() && isUser(record.userId)
        && hasExactly(record, fields.concat(['userId', 'courseId', 'lessonId', 'updatedAt']))
        && isId(record.courseId) && isCoursePart(record.lessonId)
        && recordId == [record.courseId, record.lessonId, record.userId].join('_')
        && record.updatedAt == request.time;
    }

    function isCoursePart(value) {
      return value is string && value.matches('[A-Za-z0-9]{1,20}');
    }

    match /progress/{progressId} {
      function isOwnProgress() {
        return writesOwnLesson(progressId, ['completed', 'watchedPct', 'knownCardIds', 'played'])
          && incoming().completed is bool
          && incoming().watchedPct is int && incoming().watchedPct >= 0 && incoming().watchedPct <= 100
          && incoming().knownCardIds is list && incoming().knownCardIds.size() <= 2000
          && incoming().played is list && incoming().played.size() <= 100;
      }

      allow get: if isOwnUnstartedLesson(progressId);
      allow read: if isLearnerOrEditor();
      allow create: if isOwnProgress();
      allow update: if isOwnProgress() && isUser(resource.data.userId)
        && (incoming().completed || !resource.data.completed)
        && incoming().watchedPct >= resource.data.watchedPct
        && incoming().knownCardIds.hasAll(resource.data.knownCardIds)
        && incoming().played.hasAll(resource.data.played);
    }

    // A write changes one card and names it in lastCardId, so that the rules can check it.
    match /reviews/{reviewsId} {
      function isLatestReview(before) {
        let cardId = incoming().lastCardId;
        let review = incoming().cards[cardId];
        return writesOwnLesson(reviewsId, ['cards', 'lastCardId'])
          && isCoursePart(cardId) && incoming().cards.size() <= 2000
          && incoming().cards.diff(before).affectedKeys().hasOnly([cardId])
          && hasExactly(review, ['stability', 'difficulty', 'reviewedAt', 'dueAt', 'attempts'])
          && review.stability is number && review.difficulty is number
          && review.reviewedAt is int && review.dueAt is int && review.attempts is int
          && review.reviewedAt > before.get([cardId, 'reviewedAt'], 0);
      }

      allow get: if isOwnUnstartedLesson(reviewsId);
      allow read: if isUser(resource.data.userId) && isStaff();
      allow create: if isLatestReview({});
      allow update: if isUser(resource.data.userId) && isLatestReview(resource.data.cards);
    }

    match /attempts/{attemptId} {
      allow read: if isLearnerOrEditor();
    }

    match /courseStandings/{standingId} {
      allow read: if isLearnerOrEditor();
    }
