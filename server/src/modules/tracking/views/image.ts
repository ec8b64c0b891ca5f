import {items} from '../../../db/schema/library.ts';
import {getPictureKey} from '../../library/pictureKeys.ts';
import type {SelectedItem, ViewContext} from './itemView.ts';

export const imageColumns = {teamId: items.teamId, pictures: items.pictures};

export function buildImageView(
  item: SelectedItem<typeof imageColumns>,
  {signKey}: ViewContext,
): object {
  return {
    pictures: item.pictures.map(({id, width, height}, index) => ({
      number: index + 1,
      width,
      height,
      url: signKey(getPictureKey(item.teamId, id, 'medium')),
      thumbnailUrl: signKey(getPictureKey(item.teamId, id, 'small')),
    })),
  };
}
