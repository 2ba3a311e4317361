import {waitFor} from '@testing-library/react-native';
import {getBody} from '../support/apiClient';
import {setUpSplit} from '../support/splitFixture';
import {pressButton} from './support/pressButton';
import {renderApp} from './support/renderApp';

test('after the venue cancels, the organiser can tell the team', async () => {
  const {server, owner, player, booking, bookingPath} = await setUpSplit();
  await getBody(owner.post(`${bookingPath}/cancel`));
  const {sharer} = await renderApp(server, {
    user: player,
    path: `bookings/${booking.id}/split`,
  });

  await pressButton('Tell the team it’s off');
  await pressButton('Share');

  await waitFor(() =>
    expect(sharer.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Cancelled: .*Fri 15 Jan, 7:00 – 8:30 pm/),
    ),
  );
});
