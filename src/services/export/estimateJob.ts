import { measureItems } from '../../database/jobScopeRepository';
import type { ScopeSize } from '../../types/exporter';
import type { JobScope, OutputFormat } from '../../types/job';
import { RECORD_KINDS, type RecordKind } from '../../types/model';
import type { ServiceContext } from '../serviceContext';
import { getExporterDefinition, listOutputKinds } from './exporterRegistry';
import { visitScopePages } from './jobScope';

/** A kind that has no item in the scope is absent. */
export type ScopeSizes = Partial<Record<RecordKind, ScopeSize>>;

export interface JobEstimate {
  itemCount: number;
  outputBytes: number;
}

export function addItemSizes(context: ServiceContext, sizes: ScopeSizes, itemIds: number[]): void {
  for (const { kind, ...size } of measureItems(context.database, itemIds)) {
    sizes[kind] = {
      itemCount: size.itemCount + (sizes[kind]?.itemCount ?? 0),
      recordBytes: size.recordBytes + (sizes[kind]?.recordBytes ?? 0),
      attachmentBytes: size.attachmentBytes + (sizes[kind]?.attachmentBytes ?? 0),
    };
  }
}

/** Measures every kind, so that `estimateJob` can answer for any outputs without reading again. */
export function measureScope(context: ServiceContext, scope: JobScope): Promise<ScopeSizes> {
  return context.tasks.runTask({ kind: 'read', archiveId: scope.archiveId }, async (task) => {
    const sizes: ScopeSizes = {};
    await visitScopePages(context, task, scope, RECORD_KINDS, (itemIds) =>
      addItemSizes(context, sizes, itemIds),
    );
    return sizes;
  });
}

export function estimateJob(sizes: ScopeSizes, outputs: readonly OutputFormat[]): JobEstimate {
  const estimate = { itemCount: 0, outputBytes: 0 };
  for (const kind of listOutputKinds(outputs)) {
    estimate.itemCount += sizes[kind]?.itemCount ?? 0;
  }
  for (const definition of outputs.map(getExporterDefinition)) {
    for (const kind of definition.kinds) {
      const size = sizes[kind];
      estimate.outputBytes += size ? Math.ceil(definition.estimateBytes(size, kind)) : 0;
    }
  }
  return estimate;
}
