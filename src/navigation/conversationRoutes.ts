import { ConversationScreen } from '../screens/conversation/ConversationScreen';
import { EpisodesScreen } from '../screens/conversation/EpisodesScreen';

export const conversationScreens = { Episodes: EpisodesScreen, Conversation: ConversationScreen };
