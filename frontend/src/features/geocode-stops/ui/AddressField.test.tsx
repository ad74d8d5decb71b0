import { renderInApp } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AddressField } from './AddressField';

jest.mock('@/shared/api', () => ({
  geocode: async ({ query }) => [
    {
      address: `${parseInt(query)} Mill Lane, Wrenford`,
      lat: parseInt(query),
      lon: 0,
      exact: true,
    },
  ],
}));

function Form({ onPick }) {
  const [text, setText] = useState('');
  return (
    <AddressField
      label="Address"
      value={text}
      onChangeText={setText}
      onPick={onPick}
    />
  );
}

test('only a suggestion for the present text can be picked, and it keeps the flat', async () => {
  const onPick = jest.fn();
  renderInApp(<Form onPick={onPick} />);
  fireEvent.changeText(screen.getByTestId('address'), '12 Mill');
  await screen.findByText('12 Mill Lane', {}, { timeout: 20_000 });
  fireEvent.changeText(screen.getByTestId('address'), '14 Mill Lnae Apt 4');
  fireEvent.press(screen.getByText('12 Mill Lane'));
  fireEvent.press(
    await screen.findByText('14 Mill Lane', {}, { timeout: 20_000 })
  );
  expect(onPick.mock.calls).toMatchObject([
    [
      {
        address: '14 Mill Lane, Apt 4, Wrenford',
        location: { point: { lat: 14 } },
      },
    ],
  ]);
});
