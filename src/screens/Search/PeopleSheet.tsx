import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { StateView } from '../../components/StateView';
import { SPACING } from '../../constants/layout';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { findPeople } from '../../services/search/people';
import type { Mailbox } from '../../types/recordParts';
import { PersonRow } from './PersonRow';
import { hasPerson, togglePerson } from './searchFilters';

/** In a lower window, a footer above the keyboard would leave no room for the field. */
const MIN_FOOTER_WINDOW_HEIGHT = 500;

interface PeoplePickerProps {
  archiveId?: number;
  people: Mailbox[];
  onChange: (people: Mailbox[]) => void;
}

function PeoplePicker({ archiveId, people, onChange }: PeoplePickerProps): ReactElement {
  const [text, setText] = useState('');
  const matches = useServiceQuery(findPeople, [text, archiveId], ['index']);
  return (
    <>
      <View style={styles.field}>
        <SearchField label="Name or address" value={text} onChangeText={setText} />
      </View>
      {matches.length === 0 ? (
        <StateView
          icon="people"
          title="Nobody found"
          message="Type the start of a name or an email address."
        />
      ) : (
        <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        >
          <Card>
            {matches.map((person) => (
              <PersonRow
                key={person.key}
                person={person}
                isChecked={hasPerson(people, person)}
                onPress={() => onChange(togglePerson(people, person))}
              />
            ))}
          </Card>
        </ScrollView>
      )}
    </>
  );
}

interface PeopleSheetProps extends PeoplePickerProps {
  isVisible: boolean;
  onClose: () => void;
}

export function PeopleSheet({
  isVisible,
  onClose,
  ...pickerProps
}: PeopleSheetProps): ReactElement {
  const hasFooter = useWindowDimensions().height >= MIN_FOOTER_WINDOW_HEIGHT;
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="People"
      isFullHeight
      footer={hasFooter && <Button label="Show results" onPress={onClose} />}
    >
      <PeoplePicker {...pickerProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  list: { paddingHorizontal: SPACING.lg },
});
