import { fireEvent, render, screen } from '@testing-library/react-native';
import { RecyclingList } from '../ui/RecyclingList';

const mockOnCellLayout = jest.fn();

// On a phone, the cell at index 2 outlives its item until FlashList's next layout pass.
jest.mock('@shopify/flash-list', () => ({
  FlashList: ({ CellRendererComponent }) => (
    <CellRendererComponent testID="cell" index={2} onLayout={mockOnCellLayout} />
  ),
}));

beforeEach(() => {
  mockOnCellLayout.mockClear();
  render(<RecyclingList data={['rice', 'okra', 'yam']} renderItem={() => null} />);
});

test('a cell reports its layout while its item exists', () => {
  fireEvent(screen.getByTestId('cell'), 'layout');
  expect(mockOnCellLayout).toHaveBeenCalled();
});

test('a layout event that arrives after the data has shrunk is dropped', () => {
  screen.rerender(<RecyclingList data={['rice', 'okra']} renderItem={() => null} />);
  fireEvent(screen.getByTestId('cell'), 'layout');
  expect(mockOnCellLayout).not.toHaveBeenCalled();
});
