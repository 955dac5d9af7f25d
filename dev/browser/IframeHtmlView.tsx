import { type ReactNode, useEffect, useState } from 'react';
import type { HtmlViewProps } from '../../src/contexts/viewAdapters';

const FRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0 };

/** `allow-same-origin` lets this component observe taps; without `allow-scripts` no script runs. */
export function IframeHtmlView({
  html,
  accessibilityLabel,
  onLinkPress,
  onScroll,
}: HtmlViewProps): ReactNode {
  const [frameDocument, setFrameDocument] = useState<Document | null>(null);

  useEffect(() => {
    function handleClick(event: MouseEvent): void {
      const link = (event.target as Element).closest<HTMLAnchorElement>('a[href], area[href]');
      if (link) {
        event.preventDefault();
        onLinkPress(link.href);
      }
    }
    const handleScroll = (): void => onScroll(frameDocument?.defaultView?.scrollY ?? 0);
    frameDocument?.addEventListener('click', handleClick);
    frameDocument?.addEventListener('scroll', handleScroll);
    return () => {
      frameDocument?.removeEventListener('click', handleClick);
      frameDocument?.removeEventListener('scroll', handleScroll);
    };
  }, [frameDocument, onLinkPress, onScroll]);

  return (
    <iframe
      title={accessibilityLabel}
      sandbox="allow-same-origin"
      srcDoc={html}
      onLoad={(event) => setFrameDocument(event.currentTarget.contentDocument)}
      style={FRAME_STYLE}
    />
  );
}
