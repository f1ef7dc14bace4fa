import { useStudyRecord } from '../hooks/practice/useStudyRecord';
import { useOnline } from '../hooks/useOnline';
import { counted } from '../utils/wording';
import Notice from './Notice';
import OfflineNotice from './OfflineNotice';

interface Props {
  /** The server failed to answer, though the device has a connection. */
  isCutOff?: boolean;
}

/** Says what has yet to reach the server, and that studying goes on regardless. */
export default function SyncNotice({ isCutOff }: Props) {
  const isOnline = useOnline();
  const { attempts, votes, marks } = useStudyRecord(({ outbox }) => outbox);
  const waiting = [
    attempts.length > 0 && counted(attempts.length, 'answer'),
    votes.length > 0 && counted(votes.length, 'vote'),
    marks.length > 0 && counted(new Set(marks.map(({ termId }) => termId)).size, 'card'),
  ].filter(Boolean);
  const news =
    waiting.length > 0
      ? `${waiting.join(' and ')} waiting to sync.`
      : 'Saved questions still work.';

  if (!isOnline) return <OfflineNotice consequence={news} />;
  if (isCutOff) {
    return (
      <Notice hue="caution" icon="cloud-offline" message={`Certspar isn't answering. ${news}`} />
    );
  }
  return waiting.length > 0 && <Notice icon="cloud-upload" message={news} />;
}
