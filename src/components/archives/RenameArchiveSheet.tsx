import { useState, type ReactElement } from 'react';
import { useServiceContext } from '../../contexts/AppContext';
import { useAsyncPress } from '../../hooks/useAsyncPress';
import {
  MAX_ARCHIVE_NAME_LENGTH,
  normalizeArchiveName,
  renameArchive,
} from '../../services/archives/renameArchive';
import type { Archive } from '../../types/model';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

interface RenameProps {
  archive: Archive;
  onClose: () => void;
}

function RenameForm({ archive, onClose }: RenameProps): ReactElement {
  const context = useServiceContext();
  const [name, setName] = useState(archive.displayName);
  const isBlank = normalizeArchiveName(name) === '';
  const { handlePress: saveName } = useAsyncPress(() => {
    if (!isBlank) {
      renameArchive(context, archive.id, name);
      onClose();
    }
  });
  return (
    <>
      <TextField
        aria-label="Archive name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={saveName}
        maxLength={MAX_ARCHIVE_NAME_LENGTH}
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
      <AppText variant="caption" color={isBlank ? 'red' : 'secondary'} aria-live="polite">
        {isBlank ? 'Enter a name.' : 'Your original file keeps its own name.'}
      </AppText>
      <Button label="Save" isDisabled={isBlank} onPress={saveName} />
    </>
  );
}

export function RenameArchiveSheet({
  isVisible,
  ...formProps
}: RenameProps & { isVisible: boolean }): ReactElement {
  return (
    <Sheet isVisible={isVisible} title="Rename archive" onClose={formProps.onClose}>
      <RenameForm {...formProps} />
    </Sheet>
  );
}
