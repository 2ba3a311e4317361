import {
  fireEvent,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import {bookSlots, buildRange} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {renderApp} from './support/renderApp';

const PREVIEW_TITLE = 'What friends will see';

test("the preview is closed for as long as the system's share sheet is open", async () => {
  const {server, player, turf} = await setUpVenue();
  const {id} = await bookSlots(
    server,
    player,
    turf,
    buildRange('19:00', '20:00'),
  );
  await player.put(`/bookings/${id}/split`, {players: 4, upiId: 'asha@okaxis'});
  const {sharer} = await renderApp(server, {
    user: player,
    path: `bookings/${id}/split`,
  });
  let finishSharing!: (result: string) => void;
  sharer.shareText.mockReturnValue(
    new Promise(resolve => (finishSharing = resolve)),
  );
  fireEvent.press(await screen.findByText(/^Remind/));
  await screen.findByText(PREVIEW_TITLE);

  fireEvent.press(screen.getAllByText('Share').pop()!);

  await waitForElementToBeRemoved(() => screen.getByText(PREVIEW_TITLE));
  finishSharing('dismissed');
  expect(await screen.findByText(PREVIEW_TITLE)).toBeOnTheScreen();
});
