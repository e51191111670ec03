    // ── Importing manuals ──

    match /manualImports/{userId} {
      allow get: if isEditor() && isUser(userId);
    }
