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
