import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import {useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ChipTabs} from '../../components/Chip';
import {Field} from '../../components/Field';
import {Select} from '../../components/Select';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {FileSource} from '../../platform/files';
import {limits} from '../../services/generated/limits';
import {selectCategories} from '../../services/library/library.slice';
import {addFiles} from '../../services/uploads/addedItems';

const PICTURE_OPTIONS = [
  {value: 'separate', label: 'Separate items'},
  {value: 'gallery', label: 'One gallery'},
] as const;

const PICTURE_HINTS = {
  separate: 'Each file becomes an item, named after the file.',
  gallery: `Up to ${limits.picturesPerItem} photos to swipe through, in one link.`,
};

/** Chooses the category and the files. They start to upload at once. */
export function SourceCard({initialCategoryId}: {initialCategoryId?: string}): ReactElement {
  const dispatch = useAppDispatch();
  const categories = useAppSelector(selectCategories);
  const [chosenId, setChosenId] = useState(initialCategoryId);
  const [pictureOption, setPictureOption] = useState<'separate' | 'gallery'>('separate');
  const [openSource, setOpenSource] = useState<FileSource>();
  const [problem, setProblem] = useState<'noCategory' | 'pickerFailed'>();
  const category = categories.find(({id}) => id === chosenId || categories.length === 1);

  async function chooseFiles(source: FileSource): Promise<void> {
    if (!category) {
      setProblem('noCategory');
      return;
    }
    setProblem(undefined);
    setOpenSource(source);
    try {
      const makesGallery = pictureOption === 'gallery';
      await dispatch(addFiles(source, {categoryId: category.id, makesGallery}));
    } catch {
      setProblem('pickerFailed');
    } finally {
      setOpenSource(undefined);
    }
  }

  return (
    <Card>
      <Select
        label="Category"
        placeholder="Choose a category"
        options={categories.map(({id, name}) => ({value: id, label: name}))}
        value={category?.id ?? ''}
        error={problem === 'noCategory' && !category ? 'Choose a category first.' : undefined}
        onChange={setChosenId}
      />
      <Field label="Photos become" hint={PICTURE_HINTS[pictureOption]}>
        <ChipTabs options={PICTURE_OPTIONS} value={pictureOption} onChange={setPictureOption} />
      </Field>
      {problem === 'pickerFailed' && (
        <Banner message="We couldn't open those files. Check that your phone has free space, and try again." />
      )}
      <Button
        label="Choose from Photos"
        icon={Images}
        busy={openSource === 'galleryMedia'}
        disabled={openSource !== undefined}
        onPress={() => chooseFiles('galleryMedia')}
      />
      <Button
        label="Choose from Files"
        icon={FolderOpen}
        variant="tinted"
        busy={openSource === 'documents'}
        disabled={openSource !== undefined}
        onPress={() => chooseFiles('documents')}
      />
    </Card>
  );
}
