import { scoreSet } from '@certspar/core';
import AppText from '../components/AppText';
import Button from '../components/Button';
import DrawWait from '../components/question/DrawWait';
import QuestionPage from '../components/question/QuestionPage';
import SetProgress from '../components/question/SetProgress';
import ScoreRing from '../components/ScoreRing';
import Screen from '../components/Screen';
import Stack from '../components/Stack';
import TopBar from '../components/TopBar';
import { useTrial } from '../hooks/practice/useTrial';
import type { ScreenProps } from '../navigation/types';
import { answerInTrial, moveOnInTrial } from '../store/practice/useTrialStore';

export default function TrialScreen({ navigation, route }: ScreenProps<'Trial'>) {
  const { start, trial } = useTrial(route.params.certId);
  if (!trial) {
    return (
      <Screen header={<TopBar leave="close" title="Trial" />}>
        <DrawWait draw={start} />
      </Screen>
    );
  }

  const { questions, answers, position } = trial;
  const question = questions[position];
  if (question) {
    return (
      <QuestionPage
        key={question.id}
        isGuest
        header={<SetProgress set={trial} />}
        question={question}
        choiceIndex={answers[position]?.choiceIndex ?? null}
        onAnswer={(choice) => answerInTrial(question.id, choice)}
        nextLabel={position + 1 < questions.length ? 'Next question' : 'See results'}
        onNext={moveOnInTrial}
      />
    );
  }

  return (
    <Screen
      header={<TopBar leave="close" eyebrow={trial.certName} title="Trial complete" />}
      footer={
        <>
          <Button label="Sign up" onPress={() => navigation.navigate('SignUp')} />
          <Button
            label="I have an account"
            kind="secondary"
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <Stack gap="lg" grow align="center" justify="center">
        <ScoreRing score={scoreSet(trial)} />
        <AppText variant="headline" align="center" role="heading">
          Sign up to keep going
        </AppText>
        <AppText tone="soft" align="center">
          Your answers carry over to a free account, with weekly practice, reviews and live battles.
        </AppText>
      </Stack>
    </Screen>
  );
}
