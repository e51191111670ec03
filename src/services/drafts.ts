import { createShelf } from './shelf';

/** What a person typed and has not sent or saved, by a name such as `chat/abc`. It survives a closed app. */
export const drafts = createShelf('draft', 200_000);
