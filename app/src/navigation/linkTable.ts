import { certIdSchema, choiceIndexSchema, idSchema } from '@certspar/core';
import type { LinkingOptions } from '@react-navigation/native';
import { z } from 'zod';
import type { RootRoutes } from './types';

export const ENTRANCE_PATHS = {
  Welcome: 'welcome',
  Trial: 'trial/:certId',
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  SignInCode: 'code/:email',
  Onboarding: 'onboarding',
};

export const LINK_TABLE: LinkingOptions<RootRoutes>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    ...ENTRANCE_PATHS,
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
    QuestionDetail: 'questions/:questionId',
    AskAi: 'questions/:questionId/ask',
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
};

/** Anyone can write a link, so a screen gets only these, and only when they are well formed. */
export const linkParamsSchema = z
  .object({
    battleId: idSchema,
    certId: certIdSchema,
    choiceIndex: z.coerce.number().pipe(choiceIndexSchema),
    code: z.string(),
    conversationId: idSchema,
    deck: z.literal('review'),
    email: z.string(),
    postId: idSchema,
    questionId: idSchema,
    retryOf: idSchema,
    sectionId: idSchema,
    sessionId: idSchema,
    setId: idSchema,
  })
  .partial()
  .optional();
