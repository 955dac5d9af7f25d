import type { ReactElement } from 'react';
import { getLinkDestination } from '../../formats/html/links';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Sheet } from '../Sheet';
import { copyText, openUrl } from './viewerActions';

const LINK_TEXTS = {
  web: { title: 'Open this link?', action: 'Open in browser', copyAction: 'Copy link' },
  mail: { title: 'Write to this address?', action: 'Write an email', copyAction: 'Copy address' },
  phone: { title: 'Call this number?', action: 'Call', copyAction: 'Copy number' },
};

/** Shows where a link really leads, which its text in a body need not say. */
export function LinkSheet({ url, onClose }: { url: string; onClose: () => void }): ReactElement {
  const { type, target, displayUrl } = getLinkDestination(url);
  const { title, action, copyAction } = LINK_TEXTS[type];
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={title}
      footer={
        <>
          <Button label={action} onPress={() => openUrl(url).then(onClose)} />
          <Button
            variant="text"
            label={copyAction}
            onPress={() => copyText(type === 'web' ? url : target).then(onClose)}
          />
        </>
      }
    >
      <Card isPadded>
        <AppText variant="section">{target}</AppText>
        {!displayUrl.endsWith(`:${target}`) && (
          <AppText variant="caption" color="secondary" numberOfLines={8}>
            {displayUrl}
          </AppText>
        )}
      </Card>
    </Sheet>
  );
}
