export type PeopleRoutes = {
  People: { role?: string; locationId?: string; standing?: string } | undefined;
  Person: { userId: string };
  InvitePerson: undefined;
  ImportPeople: undefined;
  ImportProgress: { importId: string };
  ManageLocations: undefined;
  UnsentMail: undefined;
  AuditLog: { action?: string; actorId?: string; subjectId?: string } | undefined;
};
