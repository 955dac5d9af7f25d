import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { SPACING } from '../../constants/layout';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { findPeople } from '../../services/search/people';
import type { Person } from '../../types/query';
import { PersonRow } from './PersonRow';

const FREQUENT_PEOPLE_COUNT = 5;

interface SearchStartProps {
  archiveId?: number;
  onPersonPress: (person: Person) => void;
}

/** What Search shows before there is a word or a filter. */
export function SearchStart({ archiveId, onPersonPress }: SearchStartProps): ReactElement {
  const insets = useSafeAreaInsets();
  const people = useServiceQuery(findPeople, ['', archiveId], ['index']);
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
    >
      {people.length > 0 && (
        <Section title="Frequent people">
          <Card>
            {people.slice(0, FREQUENT_PEOPLE_COUNT).map((person) => (
              <PersonRow key={person.key} person={person} onPress={() => onPersonPress(person)} />
            ))}
          </Card>
        </Section>
      )}
      <Section title="Tips">
        <Card>
          <Row
            icon="search"
            title="Type the start of any word"
            caption="Subjects, messages, people, places and attachment names are all searched."
          />
          <Row
            icon="chatbox-ellipses-outline"
            title="Use quotes for exact words"
            caption="“signed lease” finds those two words in that order."
          />
        </Card>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
