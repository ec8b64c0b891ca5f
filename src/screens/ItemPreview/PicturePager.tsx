import {useEffect, useEffectEvent, useRef, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View, type ViewStyle} from 'react-native';
import type {Picture} from '../../services/generated/api';
import {PictureLabel} from '../Library/PictureLabel';

interface Props {
  pictures: Picture[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** Must set the height. */
  style: ViewStyle;
  /** Returns a view that fills its page. */
  renderPicture: (picture: Picture, index: number) => ReactElement;
}

/** Pictures side by side, to swipe through. Only the selected one and its neighbors are loaded. */
export function PicturePager({
  pictures,
  selectedIndex,
  onSelect,
  style,
  renderPicture,
}: Props): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const visibleIndex = useRef(0);
  const [pageSize, setPageSize] = useState({width: 0, height: 0});

  function scrollToSelection(): void {
    visibleIndex.current = selectedIndex;
    scrollView.current?.scrollTo({x: selectedIndex * pageSize.width, animated: false});
  }

  // A selection that a swipe caused is already in view, and scrolling would interrupt the swipe.
  const revealSelection = useEffectEvent(() => {
    if (visibleIndex.current !== selectedIndex) {
      scrollToSelection();
    }
  });
  useEffect(() => revealSelection(), [selectedIndex]);

  function selectVisiblePicture(offset: number): void {
    const index = Math.round(offset / pageSize.width);
    if (index !== visibleIndex.current && pictures[index]) {
      visibleIndex.current = index;
      onSelect(index);
    }
  }

  return (
    <View
      style={[styles.frame, style]}
      onLayout={({nativeEvent: {layout}}) =>
        setPageSize({width: layout.width, height: layout.height})
      }>
      <ScrollView
        ref={scrollView}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={scrollToSelection}
        onScroll={event => selectVisiblePicture(event.nativeEvent.contentOffset.x)}>
        {pictures.map((picture, index) => (
          <View key={picture.id} style={pageSize}>
            {Math.abs(index - selectedIndex) <= 1 && renderPicture(picture, index)}
          </View>
        ))}
      </ScrollView>
      {pictures.length > 1 && <PictureLabel text={`${selectedIndex + 1} / ${pictures.length}`} />}
    </View>
  );
}

const styles = StyleSheet.create({frame: {overflow: 'hidden'}});
