import type { Certification, SeasonChoice } from '@certspar/core';
import { useState } from 'react';
import CertificationSheet from '../components/catalog/CertificationSheet';
import DataView from '../components/DataView';
import Screen from '../components/Screen';
import SeasonPicker from '../components/seasons/SeasonPicker';
import SeasonStandings from '../components/seasons/SeasonStandings';
import Stack from '../components/Stack';
import TopBar from '../components/TopBar';
import { useRankings } from '../hooks/seasons/useRankings';
import { useLearner } from '../hooks/useLearner';
import { useRoom } from '../hooks/useRoom';
import type { ScreenProps } from '../navigation/types';

export default function RankingsScreen({ navigation, route }: ScreenProps<'Rankings'>) {
  const { targetCertId, targetCertName } = useLearner();
  const certId = route.params?.certId ?? targetCertId;
  const [season, setSeason] = useState<SeasonChoice>('current');
  const [isChoosing, setChoosing] = useState(false);
  const [chosen, setChosen] = useState<Certification>();
  const source = useRankings(certId, season);
  const { isNarrow } = useRoom();

  const known = [chosen, { id: targetCertId, name: targetCertName }];
  const certName = source.data?.certName ?? known.find((one) => one?.id === certId)?.name;
  const canJoin = season === 'current' && certId === targetCertId;
  const picker = <SeasonPicker value={season} season={source.data?.season} onChange={setSeason} />;

  return (
    <Screen
      scrolls={false}
      header={
        <Stack>
          <TopBar
            leave="back"
            title="Rankings"
            eyebrow={certName ?? 'Certification'}
            onChangeCertification={() => setChoosing(true)}
            trailing={!isNarrow && picker}
          />
          {isNarrow && picker}
        </Stack>
      }
    >
      <DataView source={source}>
        {(rankings) => (
          <SeasonStandings
            // Another table starts at its top.
            key={`${certId} ${season}`}
            rankings={rankings}
            season={season}
            error={source.error}
            reload={source.reload}
            onChangeSeason={setSeason}
            onPlay={canJoin ? () => navigation.popTo('BattleLobby') : undefined}
          />
        )}
      </DataView>
      {isChoosing && (
        <CertificationSheet
          onChoose={(certification) => {
            setChosen(certification);
            navigation.setParams({ certId: certification.id });
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}
