import {fireEvent, screen} from '@testing-library/react-native';
import {runAdmin} from '../support/admin';
import {getBody} from '../support/apiClient';
import {signInOwner} from '../support/serverActions';
import {setUpServer, setUpVenue} from '../support/serverFixture';
import {pressButton} from './support/pressButton';
import {renderApp} from './support/renderApp';

const EDITOR_PATH = 'owner/turf';

test('a turf pinned without a map survives a killed app and saves as a draft', async () => {
  const server = await setUpServer();
  const owner = await signInOwner(server);
  const device = await renderApp(server, {
    user: owner,
    role: 'owner',
    path: EDITOR_PATH,
  });
  fireEvent.changeText(
    await screen.findByLabelText('Turf name'),
    'Nutmeg Arena',
  );
  await pressButton('Next');
  await screen.findByText('Where is it?');
  await pressButton('Use my location');
  await screen.findByText('Pin placed');

  device.restartApp(EDITOR_PATH);
  await screen.findByText('We kept what you typed.');
  await pressButton('Save draft');

  await screen.findByText('Draft saved');
  expect((await getBody(owner.get('/owner/turfs'))).items).toMatchObject([
    {name: 'Nutmeg Arena', city: 'Bengaluru', status: 'draft'},
  ]);
});

// A phone cannot render a string whose parent is not a Text, although a browser can.
test("a suspended turf's editor renders no string outside a Text", async () => {
  const {server, owner, turf} = await setUpVenue();
  await runAdmin(server, 'turf', 'suspend', turf.id);
  const path = `${EDITOR_PATH}?turfId=${turf.id}`;
  await renderApp(server, {user: owner, role: 'owner', path});
  await screen.findByText('Pitchlight suspended this turf');

  const viewChildren = screen.root
    .findAll(({type}) => String(type) === 'View')
    .flatMap(view => view.children);

  expect(viewChildren.filter(child => typeof child === 'string')).toEqual([]);
});
