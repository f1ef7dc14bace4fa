import { ASK_AI, PLAN_ALLOWANCES } from '@certspar/core';
import { useNavigation } from '@react-navigation/native';
import type { DraftControl } from '../../hooks/useDraft';
import { useLearner } from '../../hooks/useLearner';
import { useOnline } from '../../hooks/useOnline';
import Button from '../Button';
import DraftComposer from '../DraftComposer';
import Notice from '../Notice';

interface Props {
  draft: DraftControl;
  questionsLeft: number;
}

export default function AskFooter({ draft, questionsLeft }: Props) {
  const navigation = useNavigation();
  const { plan } = useLearner();
  const isOnline = useOnline();

  if (questionsLeft === 0) {
    const cap = PLAN_ALLOWANCES[plan].aiQuestionsADay;
    const seePlans = () => navigation.navigate('Plans');
    return (
      <>
        <Notice
          hue="caution"
          message={`You've used today's ${cap} questions. More come tomorrow.`}
        />
        {plan !== 'standard' && <Button label="See Plans" kind="secondary" onPress={seePlans} />}
      </>
    );
  }
  return (
    <>
      {!isOnline && <Notice hue="caution" icon="cloud-offline" message="Needs connection." />}
      <DraftComposer draft={draft} label="Ask about this question" limit={ASK_AI.mostCharacters} />
    </>
  );
}
