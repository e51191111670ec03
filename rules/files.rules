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
