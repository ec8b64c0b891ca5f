import {useNavigation} from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import type {ReactElement} from 'react';
import {Linking} from 'react-native';
import {Button} from '../../components/Button';
import {openUrl} from '../../components/openUrl';
import {showErrorToast} from '../../components/toast';
import type {Item, ItemType} from '../../services/generated/api';
import {getErrorMessage} from '../../services/problem';
import {useLazyGetItemPreviewUrlQuery} from '../../services/uploads/media.api';
import {itemTypes} from '../Library/itemTypes';

const CONTENT_LABELS: Partial<Record<ItemType, string>> = {
  video: 'Watch the video',
  pdf: 'Read the PDF',
  guide: 'Read the guide',
  link: 'Open the link',
};

/** Opens the item's video, PDF or guide inside the app, and its link in the browser. */
export function ContentButton({item}: {item: Item}): ReactElement | null {
  const navigation = useNavigation();
  const label = CONTENT_LABELS[item.type];
  const {icon, tone} = itemTypes[item.type];
  return label ? (
    <Button
      label={label}
      icon={icon}
      tone={tone}
      variant="tinted"
      compact
      onPress={() =>
        item.url ? openUrl(item.url) : navigation.navigate('ItemPreview', {itemId: item.id})
      }
    />
  ) : null;
}

/** Opens the recipient's page in the browser. That does not count as an open. */
export function RecipientPageButton({itemId}: {itemId: string}): ReactElement {
  const [getPreviewUrl, {isFetching}] = useLazyGetItemPreviewUrlQuery();

  async function openPage(): Promise<void> {
    try {
      const {url} = await getPreviewUrl({id: itemId}).unwrap();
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
