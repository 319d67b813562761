import { fireEvent, render, screen } from '@testing-library/react-native';
import { logarithmic } from '../../preset/fields.js';
import { formatValue } from '../../utils/valueText.js';
import ValueEntry from './ValueEntry.js';

test('a bare number shows its unit and its result while it is typed, and sets just that', () => {
  const field = logarithmic(500, 20000, 2800, 'ms');
  const onChange = jest.fn();
  const format = (value) => formatValue(field, value);
  render(
    <ValueEntry label="Decay" value={2800} onClose={() => {}} {...{ field, format, onChange }} />
  );
  const input = screen.getByTestId('value-input');
  for (const [text, result] of [
    ['250', '250 ms is out of range. Sets 500 ms'],
    ['5', 'Sets 5 s'],
  ]) {
    fireEvent.changeText(input, text);
    expect(screen.getByTestId('value-result')).toHaveTextContent(result);
  }
  fireEvent(input, 'submitEditing');
  expect(onChange).toHaveBeenCalledWith(5000);
});
