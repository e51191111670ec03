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
