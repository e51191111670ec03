import { Fragment, useImperativeHandle } from 'react';
import { View } from 'react-native';

const drawn = (Part) => (typeof Part === 'function' ? <Part /> : Part);

/** Draws every row at once. The real list measures them first, which needs a screen. */
export function FlashList({ ref, data, renderItem, keyExtractor, ...parts }) {
  useImperativeHandle(ref, () => ({
    scrollToOffset: jest.fn(),
    scrollToIndex: jest.fn(),
    scrollToEnd: jest.fn(),
  }));
  return (
    <View>
      {drawn(parts.ListHeaderComponent)}
      {data?.length
        ? data.map((item, index) => (
            <Fragment key={keyExtractor(item, index)}>{renderItem({ item, index })}</Fragment>
          ))
        : drawn(parts.ListEmptyComponent)}
      {drawn(parts.ListFooterComponent)}
    </View>
  );
}
