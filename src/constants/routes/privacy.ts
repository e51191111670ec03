export type PrivacyRoutes = {
  OwnDeletion: undefined;
  DeletionRequests: undefined;
};
