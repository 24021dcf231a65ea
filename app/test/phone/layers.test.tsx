import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text, TextInput, View } from 'react-native';
import { FormScroll } from '../../src/components/FormScroll';
import { Layer } from '../../src/components/Layer';

test('on iOS a layer waits until the one that it replaces has gone', () => {
  jest.useFakeTimers();
  const layer = (name) => (
    <View>
      <Layer key={name} label={name} onClose={() => {}}>
        <Text>{name}</Text>
      </Layer>
    </View>
  );
  render(layer('First'));
  act(() => jest.advanceTimersByTime(1));
  screen.getByText('First');
  screen.update(layer('Second'));
  act(() => jest.advanceTimersByTime(50));
  expect(screen.queryAllByText('Second')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  act(() => jest.advanceTimersByTime(50));
  screen.getByText('Second');
  jest.useRealTimers();
});

test('a field and its message are scrolled clear of the keyboard, and only when they are hidden', () => {
  const ref = createRef();
  render(
    <FormScroll ref={ref} testID="form">
      <TextInput />
    </FormScroll>,
  );
  const form = screen.getByTestId('form');
  form.props.innerViewRef.current = {};
  const resize = (height) => fireEvent(form, 'layout', { nativeEvent: { layout: { height } } });
  const target = { measureLayout: (_content, answer) => answer(0, 500, 300, 52) };

  resize(700);
  fireEvent(form, 'focus', { target, stopPropagation() {} });
  expect(ref.current.scrollTo).not.toHaveBeenCalled();
  resize(400);
  expect(ref.current.scrollTo.mock.calls).toEqual([[{ y: 200 }]]);
  fireEvent(form, 'blur', { target });
  resize(300);
  expect(ref.current.scrollTo).toHaveBeenCalledTimes(1);
});
