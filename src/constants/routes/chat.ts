export type ChatRoutes = {
  Conversation: { id: string };
  ChatDetails: { id: string };
  NewChat: undefined;
  NewGroup: undefined;
};
