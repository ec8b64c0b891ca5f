import {FormikProvider} from 'formik';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {Card} from '../../components/Card';
import {StackScreen} from '../../components/connected/AppScreen';
import {useDialogs} from '../../components/DialogProvider';
import {ScrollBody} from '../../components/ScreenBody';
import {ScreenFooter} from '../../components/ScreenFooter';
import {SubmitButton} from '../../components/SubmitButton';
import {FormTextField} from '../../components/TextField';
import {showSuccessToast} from '../../components/toast';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {usePlatform} from '../../hooks/useEnvironment';
import {useForm} from '../../hooks/useForm';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {unconfirmedPostChanged} from '../../services/feed/feed.slice';
import {limits} from '../../services/generated/limits';
import {selectItem} from '../../services/library/library.slice';
import {
  selectUnsavedPostText,
  unsavedPostChanged,
} from '../../services/unsavedText/unsavedText.slice';
import {formatCharacterCount} from '../../utils/text';
import type {ScreenProps} from '../routes';
import {AttachmentField} from './AttachmentField';
import {postFormSchema} from './postFormSchema';
import {RecorderCard} from './RecorderCard';
import {useSendPost} from './useSendPost';
import {useVoiceRecorder} from './useVoiceRecorder';

const MAY_BE_POSTED_MESSAGE =
  "This post may have reached your team already. If it's in the feed, you can delete it there.";

export function PostComposerContainer({
  navigation,
  route,
}: ScreenProps<'PostComposer'>): ReactElement {
  const {startsRecording} = route.params;
  const {audioRecorder} = usePlatform();
  const dispatch = useAppDispatch();
  const [runAction] = useConfirmedAction();
  const [restoredText] = useState(useAppSelector(selectUnsavedPostText));
  const recorder = useVoiceRecorder();
  const {sendPost, mayBePosted} = useSendPost();
  const dialogs = useDialogs();
  const [itemId, setItemId] = useState<string | null>(null);
  const item = useAppSelector(state => (itemId ? selectItem(state, itemId) : undefined));
  const recordingUri = recorder.state.status === 'recorded' ? recorder.state.uri : undefined;
  const isRecording = ['starting', 'recording', 'stopping'].includes(recorder.state.status);

  const form = useForm({
    initialValues: {text: restoredText},
    validationSchema: postFormSchema,
    async onSubmit({text}) {
      await sendPost({text: text.trim(), itemId: item?.id ?? null, recordingUri});
      // The leader may have left this screen while the request was in flight.
      if (navigation.isFocused()) {
        dialogs.dismissDialog();
        allowRemoval();
        navigation.goBack();
      } else {
        showSuccessToast('Your post reached the team.');
      }
    },
  });
  const hasContent = form.values.text.trim() !== '' || recordingUri !== undefined;
  const canPost = hasContent && !isRecording;
  const allowRemoval = useDiscardGuard(
    hasContent || isRecording || mayBePosted,
    clearDraft,
    mayBePosted ? MAY_BE_POSTED_MESSAGE : undefined,
  );

  useEffect(() => {
    dispatch(unsavedPostChanged(form.values.text.trim()));
  }, [dispatch, form.values.text]);

  function clearDraft(): void {
    dispatch(unsavedPostChanged(''));
    dispatch(unconfirmedPostChanged(null));
  }

  function handleStart(): void {
    Keyboard.dismiss();
    recorder.startRecording();
  }

  function handlePost(): void {
    Keyboard.dismiss();
    form.submitForm();
  }

  const handleOpen = useEffectEvent(() => startsRecording && handleStart());
  useEffect(() => {
    handleOpen();
  }, []);

  async function handleDiscard(): Promise<void> {
    await runAction({
      title: 'Discard this recording?',
      message: 'You can record a new one afterwards.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      perform: () => recorder.discardRecording(),
    });
  }

  const recorderCard = (
    <RecorderCard
      state={recorder.state}
      disabled={form.isSubmitting}
      onStart={handleStart}
      onStop={recorder.stopRecording}
      onDiscard={handleDiscard}
      onOpenSettings={() => audioRecorder.openSettings()}
    />
  );

  return (
    <StackScreen title="New post">
      <ScrollBody>
        {startsRecording && recorderCard}
        <FormikProvider value={form}>
          <Card>
            <FormTextField
              name="text"
              label="Your update"
              placeholder="A tip, a win or a thank-you"
              hint={formatCharacterCount(form.values.text, limits.postTextLength)}
              multiline
              autoFocus={!startsRecording}
              readOnly={form.isSubmitting}
            />
            <AttachmentField item={item} disabled={form.isSubmitting} onChange={setItemId} />
          </Card>
        </FormikProvider>
        {!startsRecording && recorderCard}
      </ScrollBody>
      <ScreenFooter followsKeyboard>
        <SubmitButton
          form={form}
          label="Post to the team"
          icon={SendHorizontal}
          disabled={!canPost}
          onPress={handlePost}
        />
      </ScreenFooter>
    </StackScreen>
  );
}
