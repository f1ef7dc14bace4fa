import AskAiScreen from '../screens/AskAiScreen';
import BattleResultScreen from '../screens/BattleResultScreen';
import BattleRoomScreen from '../screens/BattleRoomScreen';
import ChallengeScreen from '../screens/ChallengeScreen';
import ConversationScreen from '../screens/ConversationScreen';
import DailyQuestionScreen from '../screens/DailyQuestionScreen';
import EditProfileScreen from '../screens/EditProfileScreen';
import FlashcardsScreen from '../screens/FlashcardsScreen';
import NewPostScreen from '../screens/NewPostScreen';
import PlansScreen from '../screens/PlansScreen';
import PostScreen from '../screens/PostScreen';
import PracticeScreen from '../screens/PracticeScreen';
import QuestionDetailScreen from '../screens/QuestionDetailScreen';
import ResultsScreen from '../screens/ResultsScreen';
import ReviewScreen from '../screens/ReviewScreen';
import SectionPickerScreen from '../screens/SectionPickerScreen';
import BackgroundWork from './BackgroundWork';
import { Navigator, NO_HEADER, Route } from './stack';
import Tabs from './Tabs';

/** The tabs, and above them every flow that needs the whole screen. */
export default function LearnerStack() {
  return (
    <>
      <Navigator screenOptions={NO_HEADER}>
        <Route name="Tabs" component={Tabs} />
        <Route name="Practice" component={PracticeScreen} />
        <Route name="Results" component={ResultsScreen} />
        <Route name="SectionPicker" component={SectionPickerScreen} />
        <Route name="Review" component={ReviewScreen} />
        <Route name="QuestionDetail" component={QuestionDetailScreen} />
        <Route name="AskAi" component={AskAiScreen} />
        <Route name="DailyQuestion" component={DailyQuestionScreen} />
        <Route name="Flashcards" component={FlashcardsScreen} options={{ gestureEnabled: false }} />
        <Route name="BattleRoom" component={BattleRoomScreen} options={{ gestureEnabled: false }} />
        <Route name="BattleResult" component={BattleResultScreen} />
        <Route name="Challenge" component={ChallengeScreen} />
        <Route name="NewPost" component={NewPostScreen} />
        <Route name="Post" component={PostScreen} />
        <Route name="Conversation" component={ConversationScreen} />
        <Route name="EditProfile" component={EditProfileScreen} />
        <Route name="Plans" component={PlansScreen} />
      </Navigator>
      <BackgroundWork />
    </>
  );
}
