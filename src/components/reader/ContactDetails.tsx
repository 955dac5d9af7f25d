import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { describePosition, listContactFields } from '../../formats/description/contactFields';
import type { ContactRecord } from '../../types/contactRecords';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { ContactActions } from './ContactActions';
import { ContactFieldRow } from './ContactFieldRow';
import { NotesSection } from './NotesSection';

const PHOTO_SIZE = 96;

/** The initials stay visible below a photo that the system cannot decode. */
function ContactPicture({ displayName, photo }: ContactRecord): ReactElement {
  return (
    <View>
      <Avatar name={displayName} size={PHOTO_SIZE} />
      {photo && (
        <Image
          accessibilityLabel={`Photo of ${displayName}`}
          source={{ uri: `data:${photo.mimeType};base64,${photo.base64}` }}
          cachePolicy="none"
          style={styles.photo}
        />
      )}
    </View>
  );
}

export function ContactDetails({ contact }: { contact: ContactRecord }): ReactElement {
  const fields = listContactFields(contact);
  const fieldTypes = [...new Set(fields.map(({ type }) => type))];
  const position = describePosition(contact);
  return (
    <>
      <View style={styles.identity}>
        <ContactPicture {...contact} />
        <AppText role="heading" selectable variant="title" align="center" style={styles.name}>
          {contact.displayName}
        </AppText>
        {position !== '' && position !== contact.displayName && (
          <AppText selectable color="secondary" align="center">
            {position}
          </AppText>
        )}
      </View>
      <ContactActions contact={contact} fields={fields} />
      {fieldTypes.map((fieldType) => (
        <Card key={fieldType}>
          {fields
            .filter(({ type }) => type === fieldType)
            .map((field, index) => (
              <ContactFieldRow key={index} {...field} />
            ))}
        </Card>
      ))}
      <NotesSection text={contact.noteText} />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 2, marginBottom: SPACING.xs },
  photo: {
    position: 'absolute',
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    borderRadius: PHOTO_SIZE / 2,
  },
  name: { marginTop: SPACING.sm },
});
