import type { ReactElement } from 'react';
import { formatPercent } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';

export function ZipProgress({ fraction }: { fraction: number }): ReactElement {
  return (
    <Card isPadded>
      <AppText variant="label">Packing the ZIP · {formatPercent(fraction)}</AppText>
      <ProgressBar fraction={fraction} label="Packing the ZIP" />
    </Card>
  );
}
