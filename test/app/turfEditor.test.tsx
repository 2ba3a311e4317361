import {fireEvent, screen} from '@testing-library/react-native';
import {getBody} from '../support/apiClient';
import {signInOwner} from '../support/serverActions';
import {setUpServer} from '../support/serverFixture';
import {renderApp} from './support/renderApp';

const EDITOR_PATH = 'owner/turf';

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', {name}));
}

test('a turf pinned without a map survives a killed app and saves as a draft', async () => {
  const server = await setUpServer();
  const owner = await signInOwner(server);
  const phone = await renderApp(server, {
    user: owner,
    role: 'owner',
    path: EDITOR_PATH,
  });
  fireEvent.changeText(
    await screen.findByLabelText('Turf name'),
    'Nutmeg Arena',
  );
  pressButton('Next');
  await screen.findByText('Where is it?');
  pressButton('Use my location');
  await screen.findByText('Pin placed');

  phone.restartApp(EDITOR_PATH);
  await screen.findByText('We kept what you typed.');
  pressButton('Save draft');

  await screen.findByText('Draft saved');
  expect((await getBody(owner.get('/owner/turfs'))).items).toMatchObject([
    {name: 'Nutmeg Arena', city: 'Bengaluru', status: 'draft'},
  ]);
});
