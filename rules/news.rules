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
