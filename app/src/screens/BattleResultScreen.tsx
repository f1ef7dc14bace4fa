import type { NavigatorScreenParams } from '@react-navigation/native';
import FinalScores from '../components/battle/FinalScores';
import NextBattle from '../components/battle/NextBattle';
import Recap from '../components/battle/Recap';
import Verdict from '../components/battle/Verdict';
import Button from '../components/Button';
import DataView from '../components/DataView';
import Row from '../components/Row';
import Screen from '../components/Screen';
import TopBar from '../components/TopBar';
import { useBattleResult } from '../hooks/battle/useBattleResults';
import type { BattleRoutes, ScreenProps } from '../navigation/types';

export default function BattleResultScreen({ route, navigation }: ScreenProps<'BattleResult'>) {
  const source = useBattleResult(route.params.battleId);
  const { data } = source;
  const toBattleTab = (params: NavigatorScreenParams<BattleRoutes>) =>
    navigation.popTo('Tabs', { screen: 'BattleTab', params });
  const toRankings = () =>
    toBattleTab({ screen: 'Rankings', params: { certId: data?.certId }, initial: false });

  const footer = data && (
    <>
      <NextBattle
        result={data}
        onSearch={() => toBattleTab({ screen: 'BattleLobby', pop: true })}
      />
      <Row align="stretch">
        <Button flex={1} kind="secondary" label="Rankings" onPress={toRankings} />
        <Button
          flex={1}
          kind="secondary"
          label="Back to Home"
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      </Row>
    </>
  );

  return (
    <Screen header={!data && <TopBar leave="close" title="Battle result" />} footer={footer}>
      <DataView source={source}>
        {(result) => (
          <>
            <Verdict result={result} />
            <FinalScores result={result} />
            <Recap result={result} onOpen={(params) => navigation.push('QuestionDetail', params)} />
          </>
        )}
      </DataView>
    </Screen>
  );
}
