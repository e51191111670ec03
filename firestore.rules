rules_version = '2';

// Whatever is not allowed here is the server's alone.
service cloud.firestore {
  match /databases/{database}/documents {
    // ── Who is asking ──

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function me() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // A token outlives its revocation by up to an hour, so a role counts only if the live user document has it too.
    function myRoles() {
      return me().roles.toSet().intersection(request.auth.token.get('roles', []).toSet());
    }

    function holdsAny(roles) {
      return request.auth != null && me().status == 'active' && myRoles().hasAny(roles);
    }

    function isActive() { return holdsAny(['member', 'editor', 'agent', 'admin', 'guest']); }
    function isStaff() { return holdsAny(['member', 'editor', 'agent', 'admin']); }
    function isEditor() { return holdsAny(['editor']); }
    function isAgent() { return holdsAny(['agent']); }
    function isAdmin() { return holdsAny(['admin']); }

    // ── What is written ──

    function incoming() {
      return request.resource.data;
    }

    function hasExactly(value, keys) {
      return value is map && value.keys().hasAll(keys) && value.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, least, most) {
      return value is string && value.size() >= least && value.size() <= most;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    // ── People ──

    match /users/{userId} {
      // Also when disabled or gone: that is how the app learns to sign out.
      allow get: if isUser(userId);
      allow read: if isAdmin();
      allow update: if isUser(userId) && isActive()
        && changesOnly(['locale', 'notifyPrefs'])
        && incoming().locale in ['en', 'de']
        && hasExactly(incoming().notifyPrefs, ['news', 'chat', 'tickets', 'learning'])
        && incoming().notifyPrefs.values().hasOnly([true, false]);
    }

    match /directory/{userId} {
      // A missing entry is how a deleted person becomes "Former user".
      allow get: if isStaff() && resource == null;
      allow read: if isEditor() || isAdmin() || (isStaff() && resource.data.staff == true);
    }

    match /locations/{locationId} {
      allow read: if isStaff();
    }

    match /catalogue/{name} {
      allow read: if isStaff();
    }

    match /auditLog/{entryId} {
      allow read: if isAdmin();
    }

    // ── Notifications ──

    match /inbox/{entryId} {
      allow read: if isUser(resource.data.userId) && isActive();
      allow update: if isUser(resource.data.userId) && isActive() && changesOnly(['read']) && incoming().read == true;
    }

    match /devices/{deviceId} {
      function isMine() {
        return isActive() && isId(deviceId) && deviceId.split('_').size() == 2 && isUser(deviceId.split('_')[1]);
      }

      allow get, delete: if isMine();
      allow create, update: if isMine()
        && hasExactly(incoming(), ['userId', 'pushToken', 'platform', 'updatedAt'])
        && isUser(incoming().userId)
        && isText(incoming().pushToken, 1, 1000)
        && incoming().platform in ['ios', 'android', 'web']
        && incoming().updatedAt == request.time;
    }

    // ── Imports of people ──

    match /imports/{importId} {
      allow read: if isAdmin();
    }

    // ── Deletion requests ──

    match /deletionRequests/{requestId} {
      allow read: if isAdmin() || (isActive() && isUser(resource.data.userId));
      // Under the person's own id, so that they have one pending request at most.
      allow create: if isActive() && isUser(requestId)
        && hasExactly(incoming(), ['userId', 'status', 'createdAt'])
        && isUser(incoming().userId)
        && incoming().status == 'pending'
        && incoming().createdAt == request.time;
    }

    // ── Files ──

    // No client reads or writes `files`: the bytes go through the file endpoint. Records hold only these URLs.
    function isFileUrl(value) {
      return value is string && value.matches('/files/[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    // Rules have no loops, so the list is checked as one text, which must split into the same list again.
    function areFileUrls(value, most) {
      return value is list && value.size() <= most && (value.size() == 0 || (
        (value.join(' ') + ' ').matches('(/files/[A-Za-z0-9][A-Za-z0-9_-]{0,127} )+')
        && value.join(' ').split(' ') == value));
    }

    // ── News ──

    function storedPost(postId) {
      return get(/databases/$(database)/documents/news/$(postId)).data;
    }

    function reachesMe(post) {
      return isActive() && post.status == 'published' && post.audienceKeys.hasAny(me().audienceKeys);
    }

    // A receipt or a required read is named postId_userId. Asking for one's own is allowed before it exists.
    function isMyMissingRead(readId) {
      return isActive() && resource == null && isUser(readId.split('_')[readId.split('_').size() - 1]);
    }

    match /news/{postId} {
      function isMyDraft(post) {
        return isEditor() && post.status == 'draft' && isUser(post.authorId);
      }

      // Rules have no loops. A list that survives joining and splitting holds only one-line strings.
      function isListOf(value, pattern, most) {
        return value is list && value.size() <= most && (value.size() == 0
          || (value.join('\n').split('\n') == value && (value.join('\n') + '\n').matches('(' + pattern + '\n)+')));
      }

      function isAudience(value) {
        return hasExactly(value, ['roles', 'locationIds', 'guests'])
          && isListOf(value.roles, '(member|editor|agent|admin)', 4)
          && isListOf(value.locationIds, '[A-Za-z0-9][A-Za-z0-9_-]{0,127}', 2000)
          && value.guests is bool;
      }

      function isWellFormed(post) {
        return hasExactly(post, ['title', 'body', 'imageUrls', 'audience', 'requiresReceipt', 'confirmBy',
            'publishAt', 'status', 'authorId', 'updatedAt'])
          && isText(post.title, 1, 200)
          && isText(post.body, 0, 200000)
          && areFileUrls(post.imageUrls, 10)
          && isAudience(post.audience)
          && post.requiresReceipt is bool
          && (post.confirmBy == null || post.confirmBy is timestamp)
          && (post.publishAt == null || post.publishAt is timestamp)
          && post.updatedAt == request.time;
      }

      allow read: if isEditor() || reachesMe(resource.data);
      allow create: if isId(postId) && isMyDraft(incoming()) && isWellFormed(incoming());
      allow update: if isMyDraft(resource.data) && isMyDraft(incoming()) && isWellFormed(incoming());
      allow delete: if isMyDraft(resource.data);
    }

    match /newsRevisions/{revisionId} {
      function myRecord(kind, wording) {
        return get(/databases/$(database)/documents/$(kind)/$(wording.postId + '_' + request.auth.uid)).data;
      }

      function iConfirmed(wording) {
        return string(wording.revision) in myRecord('receipts', wording).confirmations;
      }

      function wasReplacedWhileAskingMe(wording) {
        let asked = storedPost(wording.postId).askedRevision;
        return wording.revision == asked - 1 && myRecord('requiredReads', wording).periods[0].revision < asked;
      }

      allow read: if isEditor();
      // A correction may have taken something out, so an earlier wording opens only for those who could act on it.
      allow get: if reachesMe(storedPost(resource.data.postId))
        && (resource.data.revision == storedPost(resource.data.postId).revision
          || iConfirmed(resource.data) || wasReplacedWhileAskingMe(resource.data));
    }

    match /receipts/{readId} {
      // A confirmation that was made offline may arrive after its post has been archived.
      function askedMeUntilLately(post) {
        return isActive() && post.status == 'archived' && request.time < post.archivedAt + duration.value(14, 'd')
          && exists(/databases/$(database)/documents/requiredReads/$(readId));
      }

      function addsOneConfirmation(receipt, earlier) {
        let post = storedPost(receipt.postId);
        let change = receipt.confirmations.diff(earlier);
        return hasExactly(receipt, ['postId', 'userId', 'revision', 'readAt', 'confirmations'])
          && isUser(receipt.userId) && isId(receipt.postId) && readId == receipt.postId + '_' + receipt.userId
          && (reachesMe(post) || askedMeUntilLately(post)) && post.requiresReceipt
          && receipt.revision is int && receipt.revision >= 1 && receipt.revision <= post.revision
          && receipt.readAt == request.time
          && change.affectedKeys() == [string(receipt.revision)].toSet()
          && change.addedKeys() == change.affectedKeys()
          && receipt.confirmations[string(receipt.revision)] == request.time;
      }

      allow get: if isMyMissingRead(readId);
      allow read: if isEditor() || (isActive() && isUser(resource.data.userId));
      allow create: if addsOneConfirmation(incoming(), {});
      allow update: if isUser(resource.data.userId) && addsOneConfirmation(incoming(), resource.data.confirmations);
    }

    match /requiredReads/{readId} {
      allow read: if isEditor() || (isActive() && isUser(resource.data.userId));
    }

    // ── Chat ──

    function isInConversation(conversationId) {
      return isStaff()
        && request.auth.uid in get(/databases/$(database)/documents/conversations/$(conversationId)).data.memberIds;
    }

    match /conversations/{conversationId} {
      function within(collection, messageId) {
        return /databases/$(database)/documents/conversations/$(conversationId)/$(collection)/$(messageId);
      }

      allow read: if isStaff() && request.auth.uid in resource.data.memberIds;

      match /messages/{messageId} {
        allow read: if isInConversation(conversationId);
        allow create: if isInConversation(conversationId)
          && isId(messageId)
          && hasExactly(incoming(), ['clientId', 'conversationId', 'senderId', 'text', 'attachmentUrl', 'createdAt', 'deletedAt'])
          && incoming().clientId == messageId
          && incoming().conversationId == conversationId
          && isUser(incoming().senderId)
          && isText(incoming().text, incoming().attachmentUrl == null ? 1 : 0, 4000)
          && (incoming().attachmentUrl == null || isFileUrl(incoming().attachmentUrl))
          && incoming().createdAt == request.time
          && incoming().deletedAt == null;
        // Deleting leaves a marker. The retraction beside it has the server clear the conversation's preview.
        allow update: if isInConversation(conversationId)
          && isUser(resource.data.senderId)
          && resource.data.deletedAt == null
          && changesOnly(['text', 'attachmentUrl', 'deletedAt'])
          && incoming().text == ''
          && incoming().attachmentUrl == null
          && incoming().deletedAt == request.time
          && existsAfter(within('retractions', messageId));
      }

      match /retractions/{messageId} {
        allow create: if isStaff()
          && hasExactly(incoming(), [])
          && isUser(getAfter(within('messages', messageId)).data.senderId)
          && getAfter(within('messages', messageId)).data.deletedAt == request.time;
      }
    }

    match /chatReads/{readId} {
      function isMine() {
        return isStaff() && readId.split('_').size() == 2 && isUser(readId.split('_')[1]);
      }

      function readUpTo(data) {
        return data.get('lastReadAt', timestamp.value(0));
      }

      allow get: if isMine();
      allow create, update: if isMine()
        && incoming().keys().hasOnly(['conversationId', 'userId', 'lastReadAt', 'muted'])
        && isUser(incoming().userId)
        && incoming().conversationId == readId.split('_')[0]
        && isInConversation(incoming().conversationId)
        && incoming().get('muted', false) is bool
        && readUpTo(incoming()) is timestamp
        && readUpTo(incoming()) <= request.time
        && (resource == null || readUpTo(incoming()) >= readUpTo(resource.data));
    }

    // ── Tickets ──

    // `pending` is how the server finds what it has not yet numbered or announced.
    function isNewForTickets(recordId) {
      return recordId.matches('[A-Za-z0-9][A-Za-z0-9-]{0,63}')
        && areFileUrls(incoming().attachmentUrls, 5)
        && incoming().pending == true
        && incoming().createdAt == request.time;
    }

    match /tickets/{ticketId} {
      // The outbox asks whether a ticket has arrived.
      allow get: if isStaff() && resource == null;
      allow read: if isAgent() || (isStaff() && isUser(resource.data.creatorId));
      allow create: if isStaff() && isUser(incoming().creatorId)
        && hasExactly(incoming(), ['creatorId', 'category', 'priority', 'subject', 'description', 'attachmentUrls',
          'pending', 'createdAt', 'updatedAt'])
        && isNewForTickets(ticketId)
        && incoming().category in ['it', 'marketing', 'medical', 'finance', 'other']
        && incoming().priority in ['low', 'normal', 'high']
        && isText(incoming().subject, 3, 120)
        && isText(incoming().description, 0, 5000)
        && incoming().updatedAt == request.time;
    }

    match /comments/{commentId} {
      function ticketOf(comment) {
        return get(/databases/$(database)/documents/tickets/$(comment.ticketId)).data;
      }

      // An internal note is closed to the creator, also if they are an agent.
      function isOpenToMe(comment) {
        return isStaff() && (isUser(ticketOf(comment).creatorId) ? comment.internal == false : isAgent());
      }

      // The 14 days hold even if the sweep is late.
      function takesComments(ticket) {
        return ticket.get('status', 'open') != 'closed'
          && (ticket.get('resolvedAt', null) == null || request.time < ticket.resolvedAt + duration.value(14, 'd'));
      }

      allow get: if isStaff() && resource == null;
      allow read: if isOpenToMe(resource.data);
      allow create: if isUser(incoming().authorId)
        && hasExactly(incoming(), ['ticketId', 'authorId', 'text', 'attachmentUrls', 'internal', 'pending', 'createdAt'])
        && isNewForTickets(commentId)
        && isId(incoming().ticketId)
        && incoming().internal is bool
        && isText(incoming().text, incoming().attachmentUrls.size() > 0 ? 0 : 1, 5000)
        && isOpenToMe(incoming())
        && takesComments(ticketOf(incoming()));
    }

    // ── Manuals ──

    match /manualCategories/{categoryId} {
      allow read: if isStaff();
    }

    match /manuals/{versionId} {
      function isMyDraft(manual) {
        return isEditor() && manual.status == 'draft' && isUser(manual.ownerId);
      }

      function hasValidContent() {
        return isText(incoming().title, 1, 200)
          && isText(incoming().body, 0, 200000)
          && isId(incoming().categoryId)
          && exists(/databases/$(database)/documents/manualCategories/$(incoming().categoryId))
          && isId(incoming().saveId)
          && incoming().updatedAt == request.time;
      }

      allow read: if isEditor() || (isStaff() && resource.data.status == 'released');
      // Later versions are started by the server, which keeps to one draft at a time.
      allow create: if isMyDraft(incoming())
        && hasExactly(incoming(),
          ['manualId', 'version', 'status', 'ownerId', 'title', 'categoryId', 'body', 'saveId', 'updatedAt'])
        && incoming().manualId.matches('[A-Za-z0-9][A-Za-z0-9-]{0,63}')
        && incoming().version is int && incoming().version == 1
        && versionId == incoming().manualId + '_1'
        && hasValidContent();
      allow update: if isMyDraft(resource.data)
        && changesOnly(['title', 'categoryId', 'body', 'saveId', 'updatedAt'])
        && incoming().saveId != resource.data.saveId
        && hasValidContent();
      allow delete: if isMyDraft(resource.data);
    }

    // ── Importing manuals ──

    match /manualImports/{userId} {
      allow get: if isEditor() && isUser(userId);
    }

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
  }
}
