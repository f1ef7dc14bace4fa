import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import DataView from '../components/DataView';
import Footnote from '../components/Footnote';
import Pill from '../components/Pill';
import QuestionHeading from '../components/question/QuestionHeading';
import Screen from '../components/Screen';
import Stack from '../components/Stack';
import StateMessage from '../components/StateMessage';
import AskFooter from '../components/study/AskFooter';
import Exchange from '../components/study/Exchange';
import TopBar from '../components/TopBar';
import { useAskAi } from '../hooks/study/useAskAi';
import type { ScreenProps } from '../navigation/types';

export default function AskAiScreen({ route }: ScreenProps<'AskAi'>) {
  const { thread, writing, draft } = useAskAi(route.params);
  const scroller = useRef<ScrollView>(null);
  const left = thread.data && <Pill label={`${thread.data.questionsLeft} left today`} />;

  return (
    <Screen
      scrollRef={scroller}
      header={<TopBar leave="back" title="Ask AI" trailing={left} />}
      footer={thread.data && <AskFooter draft={draft} questionsLeft={thread.data.questionsLeft} />}
    >
      <DataView source={thread}>
        {({ question, items }) => (
          <>
            <QuestionHeading question={question} />
            {items.length > 0 || writing ? (
              <Stack gap="lg" onLayout={() => scroller.current?.scrollToEnd({ animated: false })}>
                {items.map(({ id, text, answer }) => (
                  <Exchange key={id} text={text} answer={answer} />
                ))}
                {writing && <Exchange {...writing} isWriting />}
                <Footnote>AI can be wrong, so check what matters.</Footnote>
              </Stack>
            ) : (
              <StateMessage
                icon="sparkles"
                title="What's still unclear?"
                detail="The AI sees this question and your answer. Ask why a choice is wrong, or for an example."
              />
            )}
          </>
        )}
      </DataView>
    </Screen>
  );
}
