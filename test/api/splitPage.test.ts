import QRCode from 'qrcode';
import {DAY_MS} from '../../domain/rules/time';
import {getBody} from '../support/apiClient';
import {SATURDAY} from '../support/clock';
import {buildRange} from '../support/serverActions';
import {setUpSplit} from '../support/splitFixture';

const UPI_URL =
  'upi://pay?pa=asha@okbank&pn=Asha&tn=Football%20Fri%2015%20Jan&cu=INR';
const MARKUP = '"><script>alert(1)</script>';

function listUpiUrls(html: string) {
  return [...html.matchAll(/href="(upi:[^"]*)"/g)].map(([, url]) =>
    url!.replaceAll('&amp;', '&'),
  );
}

test('shows the game and its directions without an account', async () => {
  const {requestPage} = await setUpSplit();
  const html = await getBody(requestPage());
  expect(html).toContain('<h1>Greenfield Arena</h1>');
  expect(html).toContain('Fri 15 Jan, 7:00 – 8:30 pm');
  expect(html).toContain('destination=12.9352,77.6245');
});

test('links each unpaid share to a UPI payment', async () => {
  const {requestPage, markSharePaid} = await setUpSplit();
  await getBody(markSharePaid(1));
  expect(listUpiUrls(await getBody(requestPage()))).toEqual([
    `${UPI_URL}&am=600.00`,
  ]);
});

test.each([
  ['has the amount when everyone owes the same', 3, `${UPI_URL}&am=600.00`],
  ['has no amount when shares differ', 11, UPI_URL],
])('the QR code %s', async (_title, players, expectedUrl) => {
  const {requestPage, saveSplit} = await setUpSplit();
  await saveSplit({players});
  expect(await getBody(requestPage())).toContain(
    await QRCode.toString(expectedUrl, {type: 'svg'}),
  );
});

test('shows markup in a turf’s name, its address and a player’s name as text', async () => {
  const {requestPage, saveSplit} = await setUpSplit({
    name: MARKUP,
    address: MARKUP,
  });
  await saveSplit({players: [MARKUP, MARKUP]});
  const html = await getBody(requestPage());
  expect(html).toContain(
    '<h1>&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;</h1>',
  );
  expect(html).not.toContain('<script>');
});

test('keeps a name from adding parameters to the UPI link', async () => {
  const {requestPage, saveSplit} = await setUpSplit();
  await saveSplit({players: ['A&pa=other@bank', 'Ravi']});
  const [url] = listUpiUrls(await getBody(requestPage()));
  expect(new URL(url!).searchParams.getAll('pa')).toEqual(['asha@okbank']);
});

test.each(['', '/game.ics'])(
  'discloses no booking code, booking id or phone number at <link>%s',
  async suffix => {
    const {requestPage, booking, player} = await setUpSplit();
    const text = await getBody(requestPage(suffix));
    const secrets = [booking.code, booking.id, player.phone.slice(-10)];
    expect(secrets.filter(secret => text.includes(secret))).toEqual([]);
  },
);

test.each([
  ['is not indexed', 'x-robots-tag', 'noindex, nofollow'],
  ['is not cached', 'cache-control', 'no-store'],
  ['is not sent as a referrer', 'referrer-policy', 'no-referrer'],
  [
    'runs no inline code',
    'content-security-policy',
    expect.stringMatching(/^default-src 'self'(?!.*unsafe)/),
  ],
])('%s', async (_title, headerName, expectedValue) => {
  const {requestPage} = await setUpSplit();
  expect((await requestPage()).headers.get(headerName)).toEqual(expectedValue);
});

test('offers a calendar event with escaped text', async () => {
  const {requestPage} = await setUpSplit({name: 'Kick; Pass, Score'});
  const lines = (await getBody(requestPage('/game.ics'))).split('\r\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      'SUMMARY:Football at Kick\\; Pass\\, Score',
      'DTSTART:20270115T133000Z',
      'DTEND:20270115T150000Z',
    ]),
  );
});

test('follows a move to a cheaper time', async () => {
  const {player, bookingPath, requestPage, markSharePaid} = await setUpSplit();
  await getBody(markSharePaid(1));
  await getBody(
    player.post(`${bookingPath}/move`, buildRange('06:00', '07:00', SATURDAY)),
  );
  const html = await getBody(requestPage());
  expect(html).toContain('Sat 16 Jan, 6:00 – 7:00 am');
  expect(html).toContain('Gets ₹200 back');
  expect(html).toContain('Pay ₹400 for Sam');
});

test('asks a player who has paid for only the difference after a move to a higher price', async () => {
  const {server, player, bookingPath, requestPage, markSharePaid} =
    await setUpSplit();
  await getBody(markSharePaid(1));
  const {orderId} = await getBody(
    player.post(`${bookingPath}/move`, buildRange('19:00', '21:00')),
  );
  await server.gateway.payOrder(orderId);
  expect(await getBody(requestPage())).toContain('Pay ₹200 for Ravi');
});

test('asks for no payment after a cancellation', async () => {
  const {player, bookingPath, requestPage} = await setUpSplit();
  await getBody(player.post(`${bookingPath}/cancel`));
  const html = await getBody(requestPage());
  expect(html).toContain('This game was cancelled');
  expect(html).not.toContain('asha@okbank');
});

describe('the link ends', () => {
  const endedPage = {
    status: 404,
    body: expect.stringContaining('This link has ended'),
  };

  test('14 days after the game, before any job runs', async () => {
    const {server, booking, requestPage} = await setUpSplit();
    server.clock.set(Date.parse(booking.end) + 14 * DAY_MS - 1);
    expect((await requestPage()).status).toBe(200);
    server.clock.advance(1);
    expect(await requestPage()).toMatchObject(endedPage);
    expect(await requestPage('/game.ics')).toMatchObject(endedPage);
  });

  test('when the organiser deletes the split, even if they split again', async () => {
    const {player, splitPath, saveSplit, requestPage} = await setUpSplit();
    await getBody(player.delete(splitPath));
    await saveSplit();
    expect(await requestPage()).toMatchObject(endedPage);
  });

  test('when the organiser’s account is erased', async () => {
    const {server, player, requestPage} = await setUpSplit();
    await getBody(player.post('/me/deletion-request'));
    server.clock.advance(14 * DAY_MS);
    await server.runJobs();
    expect(await requestPage()).toMatchObject(endedPage);
  });
});
