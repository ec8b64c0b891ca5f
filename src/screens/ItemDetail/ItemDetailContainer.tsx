import {FormikProvider} from 'formik';
import Pencil from 'lucide-react-native/icons/pencil';
import ShareIcon from 'lucide-react-native/icons/share';
import User from 'lucide-react-native/icons/user';
import {useState, type ReactElement} from 'react';
import {object} from 'yup';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ScrollBody} from '../../components/ScreenBody';
import {FormTextField} from '../../components/TextField';
import {useForm} from '../../hooks/useForm';
import {useSendShare} from '../../hooks/useSendShare';
import {useAppSelector} from '../../hooks/useStore';
import {limits} from '../../services/generated/limits';
import {selectCategory, selectItem} from '../../services/slices/library.slice';
import {selectIsLeader} from '../../services/slices/session.slice';
import {createTextSchema} from '../../utils/validation';
import {StackScreen} from '../common/AppScreen';
import {RemovedScreen} from '../common/RemovedScreen';
import type {ScreenProps} from '../routes';
import {ItemCard} from './ItemCard';

const validationSchema = object({recipientName: createTextSchema('The name', limits.nameLength)});

export function ItemDetailContainer({navigation, route}: ScreenProps<'ItemDetail'>): ReactElement {
  const {itemId} = route.params;
  const isLeader = useAppSelector(selectIsLeader);
  const item = useAppSelector(state => selectItem(state, itemId));
  const category = useAppSelector(state => item && selectCategory(state, item.categoryId));
  const [versionId, setVersionId] = useState<string>();
  const version = item?.versions.find(({id}) => id === versionId) ?? item?.versions[0];
  const sendShare = useSendShare();
  const form = useForm({
    initialValues: {recipientName: ''},
    validationSchema,
    async onSubmit(values) {
      await sendShare({...values, itemId, versionId: version?.id});
      // The next message is probably for someone else.
      form.resetForm();
    },
  });
  const recipientName = form.values.recipientName.trim();

  if (!item) {
    return <RemovedScreen title="Item removed" />;
  }
  return (
    <StackScreen
      title={category?.name ?? 'Library'}
      actions={
        isLeader && (
          <IconButton
            icon={Pencil}
            label="Edit item"
            color="onBrand"
            onPress={() => navigation.navigate('ItemEditor', {itemId})}
          />
        )
      }>
      <ScrollBody>
        <ItemCard
          item={item}
          version={version}
          recipientName={recipientName}
          onSelectVersion={setVersionId}
        />
        <Card>
          <FormikProvider value={form}>
            <FormTextField
              name="recipientName"
              label="Who is it for?"
              optional
              icon={User}
              placeholder="First name"
              autoCapitalize="words"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="done"
            />
          </FormikProvider>
        </Card>
        {form.submitError && <Banner message={form.submitError} />}
        <Button
          label={recipientName ? `Share with ${recipientName}` : 'Share'}
          icon={ShareIcon}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ScrollBody>
    </StackScreen>
  );
}
