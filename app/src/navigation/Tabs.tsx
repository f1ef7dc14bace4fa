import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BattleLobbyScreen from '../screens/BattleLobbyScreen';
import BlockedUsersScreen from '../screens/BlockedUsersScreen';
import CommunityScreen from '../screens/CommunityScreen';
import DiagnosisScreen from '../screens/DiagnosisScreen';
import GlossaryScreen from '../screens/GlossaryScreen';
import HistoryScreen from '../screens/HistoryScreen';
import HomeScreen from '../screens/HomeScreen';
import ProfileScreen from '../screens/ProfileScreen';
import RankingsScreen from '../screens/RankingsScreen';
import StudyScreen from '../screens/StudyScreen';
import { Navigator, NO_HEADER, Route } from './stack';
import TabBar from './TabBar';
import type { AllRoutes } from './types';

const Tab = createBottomTabNavigator<AllRoutes>();

function StudyStack() {
  return (
    <Navigator screenOptions={NO_HEADER}>
      <Route name="Study" component={StudyScreen} />
      <Route name="Glossary" component={GlossaryScreen} />
      <Route name="Diagnosis" component={DiagnosisScreen} />
    </Navigator>
  );
}

function BattleStack() {
  return (
    <Navigator screenOptions={NO_HEADER}>
      <Route name="BattleLobby" component={BattleLobbyScreen} />
      <Route name="Rankings" component={RankingsScreen} />
    </Navigator>
  );
}

function ProfileStack() {
  return (
    <Navigator screenOptions={NO_HEADER}>
      <Route name="Profile" component={ProfileScreen} />
      <Route name="History" component={HistoryScreen} />
      <Route name="BlockedUsers" component={BlockedUsersScreen} />
    </Navigator>
  );
}

export default function Tabs() {
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="StudyTab" component={StudyStack} />
      <Tab.Screen name="BattleTab" component={BattleStack} />
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen name="ProfileTab" component={ProfileStack} />
    </Tab.Navigator>
  );
}
