import { useOnline } from '../hooks/useOnline';
import Notice from './Notice';

interface Props {
  /** What being offline means on this screen. */
  consequence: string;
}

export default function OfflineNotice({ consequence }: Props) {
  if (useOnline()) return null;
  return <Notice hue="caution" icon="cloud-offline" message={`You're offline. ${consequence}`} />;
}
