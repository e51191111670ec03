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
