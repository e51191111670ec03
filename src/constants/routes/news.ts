export type NewsRoutes = {
  Post: { postId: string };
  NewPost: undefined;
  EditPost: { postId: string };
  ManageNews: { status?: string } | undefined;
};
