import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { SIGN_IN_RETURN_PATH } from '../services/socialSignIn';
import type { RootRoutes } from './types';

const parse = { choiceIndex: Number };

export const links: LinkingOptions<RootRoutes> = {
  prefixes: [createURL('/'), 'certspar://'],
  // That one belongs to the sign-in that is waiting for it.
  filter: (url) => !url.includes(`/${SIGN_IN_RETURN_PATH}`),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      Trial: 'trial/:certId',
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      SignInCode: 'code/:email',
      Onboarding: 'onboarding',
      Tabs: {
        screens: {
          Home: '',
          StudyTab: {
            initialRouteName: 'Study',
            screens: { Study: 'study', Glossary: 'glossary', Diagnosis: 'diagnosis' },
          },
          BattleTab: {
            initialRouteName: 'BattleLobby',
            screens: { BattleLobby: 'battle', Rankings: 'rankings' },
          },
          Community: 'community',
          ProfileTab: {
            initialRouteName: 'Profile',
            screens: { Profile: 'profile', History: 'history', BlockedUsers: 'blocked' },
          },
        },
      },
      Practice: 'practice',
      Results: 'results/:sessionId',
      SectionPicker: 'sections',
      Review: 'review',
      QuestionDetail: { path: 'questions/:questionId', parse },
      AskAi: { path: 'questions/:questionId/ask', parse },
      DailyQuestion: 'daily',
      Flashcards: 'flashcards',
      BattleRoom: 'battle/room',
      BattleResult: 'battles/:battleId',
      Challenge: 'challenge/:code?',
      NewPost: 'new-post',
      Post: 'posts/:postId',
      Conversation: 'conversations/:conversationId',
      EditProfile: 'profile/edit',
      Plans: 'plans',
    },
  },
};
