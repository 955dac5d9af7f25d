import type { CombinedFile, ExportContext, Exporter, ExportFolder } from '../../types/exporter';
import type { JobCheckpoint, OutputFormat } from '../../types/job';
import { FOLDER_KINDS, type Item, type RecordKind } from '../../types/model';
import type { ItemWarning } from '../../types/recordParts';
import type { ArchiveItem } from '../../types/records';
import { createItemFailure, type ItemFailure } from '../itemErrors';
import { getExporterDefinition } from './exporterRegistry';
import type { ItemResult } from './jobRecorder';

interface ActiveExporter {
  output: OutputFormat;
  kinds: readonly RecordKind[];
  exporter: Exporter;
}

/** Drives the exporters of one job, so that each item is parsed once for all of them. */
export class ExporterSet {
  private readonly exporters: ActiveExporter[];
  private warnings: ItemWarning[] = [];

  constructor(
    outputs: readonly OutputFormat[],
    states: JobCheckpoint['exporterStates'],
    createContext: (logWarning: ExportContext['logWarning']) => ExportContext,
    private readonly readItem: (item: Item) => Promise<ArchiveItem>,
  ) {
    const exportContext = createContext((warning) => this.addWarning(warning));
    this.exporters = outputs.map((output) => {
      const definition = getExporterDefinition(output);
      const exporter = definition.createExporter(exportContext, states[output] ?? null);
      return { output, kinds: definition.kinds, exporter };
    });
  }

  openFolder(folder: ExportFolder): void {
    this.listFolderExporters(folder).forEach((exporter) => exporter.openFolder?.(folder));
  }

  /** A failure in one output does not keep the item from the others. */
  async writeItem(item: Item, folder: ExportFolder): Promise<ItemResult> {
    let archiveItem: ArchiveItem;
    try {
      archiveItem = await this.readItem(item);
    } catch (error) {
      return { failures: [createItemFailure(error, null)], warnings: [] };
    }
    this.warnings = [...archiveItem.record.warnings];
    const failures: ItemFailure[] = [];
    for (const { output, kinds, exporter } of this.exporters) {
      if (kinds.includes(item.kind)) {
        try {
          await exporter.writeItem(archiveItem, folder);
        } catch (error) {
          failures.push(createItemFailure(error, output));
        }
      }
    }
    return { failures, warnings: this.warnings };
  }

  closeFolder(folder: ExportFolder): void {
    this.listFolderExporters(folder).forEach((exporter) => exporter.closeFolder?.(folder));
  }

  /** Takes the next file only when the caller asks for it, so that a checkpoint can come between. */
  *takeCombinedFiles(): Iterable<{ output: OutputFormat; file: CombinedFile }> {
    for (const { output, exporter } of this.exporters) {
      for (let file; (file = exporter.takeCombinedFile?.());) {
        yield { output, file };
      }
    }
  }

  async finish(): Promise<void> {
    for (const { exporter } of this.exporters) {
      await exporter.finish?.();
    }
  }

  getStates(): JobCheckpoint['exporterStates'] {
    return Object.fromEntries(
      this.exporters.map(({ output, exporter }) => [output, exporter.getState?.()]),
    );
  }

  /** Several outputs can report the same warning for one item. */
  private addWarning(warning: ItemWarning): void {
    const { code, detail } = warning;
    if (!this.warnings.some((other) => other.code === code && other.detail === detail)) {
      this.warnings.push(warning);
    }
  }

  private listFolderExporters({ folder }: ExportFolder): Exporter[] {
    return this.exporters
      .filter(({ kinds }) => kinds.some((kind) => FOLDER_KINDS[kind] === folder.kind))
      .map(({ exporter }) => exporter);
  }
}
