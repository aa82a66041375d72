import { render, screen } from '@testing-library/react-native';

import { CellContainer } from './CellContainer';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 64 } } };

/** Returns a function that delivers an event which was measured during this first render. */
function renderCell(onLayout: () => void) {
  render(<CellContainer onLayout={onLayout} />);
  const handleLayout = screen.root.props.onLayout as (event: typeof LAYOUT_EVENT) => void;
  return () => handleLayout(LAYOUT_EVENT);
}

it('gives a late layout event to the current handler of a recycled cell', () => {
  const currentHandler = jest.fn();
  const deliverEvent = renderCell(jest.fn());
  screen.rerender(<CellContainer onLayout={currentHandler} />);

  deliverEvent();

  expect(currentHandler).toHaveBeenCalledWith(LAYOUT_EVENT);
});

it('drops a layout event that arrives after the cell is unmounted', () => {
  const handler = jest.fn();
  const deliverEvent = renderCell(handler);
  screen.unmount();

  deliverEvent();

  expect(handler).not.toHaveBeenCalled();
});
