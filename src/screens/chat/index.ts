// One module for all of chat's screens, so that the browser fetches them and what they share as one file.
export { ChatDetailsScreen } from './chat-details-screen';
export { ChatScreen } from './chat-screen';
export { ConversationScreen } from './conversation-screen';
export { NewChatScreen } from './new-chat-screen';
export { NewGroupScreen } from './new-group-screen';
