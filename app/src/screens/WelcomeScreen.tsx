import { useState } from 'react';
import HeldTrialCard from '../components/account/HeldTrialCard';
import ProviderButtons from '../components/account/ProviderButtons';
import Wordmark from '../components/account/Wordmark';
import AppText from '../components/AppText';
import Button from '../components/Button';
import CertificationSearch from '../components/catalog/CertificationSearch';
import Row from '../components/Row';
import Screen from '../components/Screen';
import Stack from '../components/Stack';
import { theme } from '../constants/theme';
import { useRoom } from '../hooks/useRoom';
import type { ScreenProps } from '../navigation/types';

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const [query, setQuery] = useState('');
  const { isCrowded } = useRoom();
  // With the keyboard up, the results need all the room.
  const isSearching = query !== '';

  return (
    <Screen
      scrolls={false}
      header={
        <Row>
          <Wordmark />
          <Button
            label="Sign in"
            kind="tinted"
            compact
            onPress={() => navigation.navigate('SignIn')}
          />
        </Row>
      }
      footer={
        !isSearching && (
          <>
            <Button label="Sign up" onPress={() => navigation.navigate('SignUp')} />
            {!isCrowded && <ProviderButtons />}
          </>
        )
      }
    >
      {!isSearching && (
        <Stack gap="xs">
          <AppText variant="title" role="heading">
            Which exam is next?
          </AppText>
          <AppText tone="soft" maxFontSizeMultiplier={theme.growth.pinned}>
            Pick yours and try 3 questions. No account needed.
          </AppText>
        </Stack>
      )}
      <CertificationSearch
        query={query}
        onChangeQuery={setQuery}
        onChoose={({ id }) => navigation.navigate('Trial', { certId: id })}
      >
        <HeldTrialCard />
      </CertificationSearch>
    </Screen>
  );
}
