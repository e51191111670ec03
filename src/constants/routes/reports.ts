/** `asOf` is a past moment in milliseconds; without it the report is live. */
export type ReportsRoutes = {
  ReadReport: { postId: string; asOf?: string };
  PlaceReaders: { postId: string; placeId: string; asOf?: string };
  Overview: undefined;
};
