export const news = {
  problems: {
    noAudience: 'Choose at least one role or location, or let guests in.',
  },
  refusals: {
    notYours: 'A colleague is working on this post. Take it over to change it.',
    alreadyPublished: 'This post has been published in the meantime. Open it to make a correction.',
    notPublished: 'This post is not published.',
    publishTimePassed: 'The time for publishing has passed. Choose a later one, or publish now.',
    confirmByTooEarly: 'The date to confirm by must be after the post goes out.',
    correctedMeanwhile: 'This post has just been corrected. Check the new wording, then try again.',
  },
};
