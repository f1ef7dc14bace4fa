import type { WebPageProps } from '@certspar/app/src/config/parts';
import { useEffect, useRef } from 'react';

export default function BrowserWebPage({ url, title, onMessage }: WebPageProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function receive({ origin, source, data }: MessageEvent) {
      const isFromPage = origin === new URL(url).origin && source === frame.current?.contentWindow;
      if (isFromPage) onMessage(String(data));
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [url, onMessage]);

  return <iframe ref={frame} src={url} title={title} style={{ flex: 1, border: 0 }} />;
}
