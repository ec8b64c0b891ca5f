import {useNavigation} from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import type {ReactElement} from 'react';
import {Linking} from 'react-native';
import {Button} from '../../components/Button';
import {openUrl} from '../../components/openUrl';
import {Text} from '../../components/Text';
import {showErrorToast} from '../../components/toast';
import type {Item} from '../../services/generated/api';
import {fillUrl, type PlaceholderValues} from '../../services/generated/placeholders';
import {getErrorMessage} from '../../services/problem';
import {useLazyGetItemPreviewUrlQuery} from '../../services/uploads/media.api';
import {itemTypes} from '../Library/itemTypes';

interface ContentButtonProps {
  item: Item;
  values: PlaceholderValues;
}

/** Opens a guide inside the app, and a link in the browser. Other content opens from its poster. */
export function ContentButton({item, values}: ContentButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const {icon, tone} = itemTypes[item.type];
  const buttonProps = {icon, tone, variant: 'tinted', compact: true} as const;

  if (item.type === 'guide') {
    const openGuide = (): void => navigation.navigate('ItemPreview', {itemId: item.id});
    return <Button label="Read the guide" {...buttonProps} onPress={openGuide} />;
  }
  if (item.url === null) {
    return null;
  }
  const url = fillUrl(item.url, values);
  return (
    <>
      {url !== null && (
        <Button label="Open the link" {...buttonProps} onPress={() => openUrl(url)} />
      )}
      <Text variant="caption" color="textMuted" centered numberOfLines={2}>
        Opens {url ?? item.url}
      </Text>
    </>
  );
}

interface RecipientPageButtonProps {
  itemId: string;
  versionId: string | undefined;
  recipientName: string;
}

/** Opens the recipient's page in the browser. That does not count as an open. */
export function RecipientPageButton({
  itemId,
  versionId,
  recipientName,
}: RecipientPageButtonProps): ReactElement {
  const [getPreviewUrl, {isFetching}] = useLazyGetItemPreviewUrlQuery();

  async function openPage(): Promise<void> {
    try {
      const {url} = await getPreviewUrl({
        id: itemId,
        versionId,
        recipientName: recipientName || undefined,
      }).unwrap();
      await Linking.openURL(url);
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (
    <Button
      label="Preview their page"
      icon={Eye}
      variant="surface"
      busy={isFetching}
      onPress={openPage}
    />
  );
}
