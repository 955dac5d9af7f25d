import { create } from 'zustand';

/** While the import sheet is minimized, the activity bar shows the import instead. */
export const useImportSheetStore = create<{ isMinimized: boolean }>(() => ({ isMinimized: false }));

export function setImportSheetMinimized(isMinimized: boolean): void {
  useImportSheetStore.setState({ isMinimized });
}
