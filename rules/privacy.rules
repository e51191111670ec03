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
