import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** A question, and the learner's answer to it if they gave one. */
interface AnsweredQuestion {
  questionId: string;
  choiceIndex?: number;
}

type StudyRoutes = { Study: undefined; Glossary: undefined; Diagnosis: undefined };
export type BattleRoutes = { BattleLobby: undefined; Rankings: { certId?: string } | undefined };
type ProfileRoutes = { Profile: undefined; History: undefined; BlockedUsers: undefined };

export type TabRoutes = {
  Home: undefined;
  StudyTab: NavigatorScreenParams<StudyRoutes> | undefined;
  BattleTab: NavigatorScreenParams<BattleRoutes> | undefined;
  Community: undefined;
  ProfileTab: NavigatorScreenParams<ProfileRoutes> | undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  Trial: { certId: string };
  SignIn: undefined;
  SignUp: undefined;
  SignInCode: { email: string };
  Onboarding: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Section Practice, a retry of a set's misses, or a set that is held already; else Practice. */
  Practice: { sectionId?: string; retryOf?: string; setId?: string } | undefined;
  Results: { sessionId: string };
  SectionPicker: { sectionId?: string } | undefined;
  Review: undefined;
  QuestionDetail: AnsweredQuestion;
  AskAi: AnsweredQuestion;
  DailyQuestion: undefined;
  Flashcards: { deck?: 'review' } | undefined;
  BattleRoom: undefined;
  BattleResult: { battleId: string };
  Challenge: { code?: string } | undefined;
  NewPost: undefined;
  Post: { postId: string };
  Conversation: { conversationId: string };
  EditProfile: undefined;
  Plans: undefined;
};

export type AllRoutes = RootRoutes & TabRoutes & StudyRoutes & BattleRoutes & ProfileRoutes;

export type ScreenProps<Name extends keyof AllRoutes> = NativeStackScreenProps<AllRoutes, Name>;
