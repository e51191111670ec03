    // ── Imports of people ──

    match /imports/{importId} {
      allow read: if isAdmin();
    }
