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
