import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useState, type ReactElement} from 'react';
import {object} from 'yup';
import {Avatar} from '../../components/Avatar';
import {FormSheet} from '../../components/connected/FormSheet';
import {SettingsGroup, SettingsRow} from '../../components/SettingsRow';
import {Text} from '../../components/Text';
import type {ContactMethod, Profile} from '../../services/generated/api';
import {getErrorMessage, hasProblemCode} from '../../services/problem';
import {
  useDeleteContactMethodMutation,
  useDeletePhotoMutation,
  useSetContactMethodMutation,
  useUploadPhotoMutation,
} from '../../services/teamPage/teamPage.api';
import {ChatFields} from '../Contact/ChatFields';
import {chatAppNames} from '../Contact/describeContact';
import {PictureRow} from '../TeamPage/PictureRow';

const contactMethodFormSchema = object();

function ContactMethodRow({contactMethod}: Pick<Profile, 'contactMethod'>): ReactElement {
  const [setContactMethod] = useSetContactMethodMutation();
  const [deleteContactMethod] = useDeleteContactMethodMutation();
  const [isEditing, setIsEditing] = useState(false);

  async function saveChat(chat: ContactMethod): Promise<void> {
    const {error} = await (chat.handle.trim() ? setContactMethod(chat) : deleteContactMethod());
    if (hasProblemCode(error, 'invalid_input')) {
      // The form names the request's `handle` differently.
      throw Object.assign({}, error, {
        fieldErrors: [{field: 'chat.handle', message: getErrorMessage(error)}],
      });
    }
    if (error) {
      throw error;
    }
  }

  return (
    <>
      <SettingsRow
        icon={MessageCircle}
        tone="success"
        title="Message button"
        subtitle={
          contactMethod
            ? `${chatAppNames[contactMethod.app]} · ${contactMethod.handle}`
            : 'Let people write to you from your pages.'
        }
        onPress={() => setIsEditing(true)}
      />
      <FormSheet
        visible={isEditing}
        title="Message button"
        savedValues={{chat: contactMethod ?? {app: 'whatsapp' as const, handle: ''}}}
        validationSchema={contactMethodFormSchema}
        onSave={({chat}) => saveChat(chat)}
        onClose={() => setIsEditing(false)}>
        <Text color="textMuted">Your pages get a button that opens a chat with you.</Text>
        <ChatFields
          label="Where people reach you"
          hint="Anyone with one of your links can see it. Leave it empty for no button."
        />
      </FormSheet>
    </>
  );
}

/** What the user shows of themselves on the pages that they send. */
export function PageDetailsGroup({user}: {user: Profile}): ReactElement {
  const [uploadPhoto] = useUploadPhotoMutation();
  const [deletePhoto] = useDeletePhotoMutation();
  return (
    <SettingsGroup>
      <PictureRow
        noun="photo"
        subtitle="Your team and the people you message see it."
        picture={
          user.photoPath && <Avatar name={user.displayName} photoPath={user.photoPath} size={40} />
        }
        onUpload={uploadPhoto}
        onRemove={() => deletePhoto().unwrap()}
      />
      <ContactMethodRow contactMethod={user.contactMethod} />
    </SettingsGroup>
  );
}
