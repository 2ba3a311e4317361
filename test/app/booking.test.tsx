import {act, fireEvent, screen} from '@testing-library/react-native';
import {Button, RefreshControl} from 'react-native';
import {MINUTE_MS, SECOND_MS} from '../../domain/rules/time';
import type {PaymentSheetProps} from '../../src/platform/types';
import {getBody} from '../support/apiClient';
import {FRIDAY} from '../support/clock';
import {
  buildDailyHours,
  buildRange,
  reloadBooking,
  requestHold,
  signInUser,
} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {renderApp} from './support/renderApp';

// Without the socket, only polling can update these screens.
jest.mock('../../src/utils/hooks/Live/useLiveConnection');

const EVENING = buildRange('19:00', '20:00');
const SHEET_BUTTON = 'Close payment sheet';
/** The server runs in this process and needs these to stay real. */
const NON_INTERVAL_APIS: FakeableAPI[] = [
  'Date',
  'hrtime',
  'performance',
  'nextTick',
  'queueMicrotask',
  'setImmediate',
  'clearImmediate',
  'setTimeout',
  'clearTimeout',
  'requestAnimationFrame',
  'cancelAnimationFrame',
];

function PaymentSheet({onClose}: PaymentSheetProps) {
  return <Button title={SHEET_BUTTON} onPress={onClose} />;
}

describe('payment sheet', () => {
  async function openPaymentSheet() {
    const {server, player, turf} = await setUpVenue();
    const hold = await getBody(requestHold(player, turf, EVENING));
    const device = await renderApp(server, {
      user: player,
      path: `checkout/${hold.id}`,
      adapters: {PaymentSheet},
    });
    fireEvent.press(await screen.findByText('Pay ₹1,200'));
    await screen.findByText(SHEET_BUTTON);
    const {code, payment} = await reloadBooking(player, hold);
    return {
      server,
      player,
      turf,
      device,
      hold,
      code,
      orderId: payment.gatewayOrderId,
    };
  }

  test('is replaced by Confirmation when the webhook arrives', async () => {
    const {server, code, orderId} = await openPaymentSheet();

    await server.gateway.payOrder(orderId);

    expect(await screen.findByText(code)).toBeOnTheScreen();
    expect(screen.queryByText(SHEET_BUTTON)).not.toBeOnTheScreen();
  });

  test('leaves the payment as being checked when it is closed', async () => {
    await openPaymentSheet();

    fireEvent.press(screen.getByText(SHEET_BUTTON));

    expect(await screen.findByText('Checking your payment')).toBeOnTheScreen();
    expect(screen.queryByText(SHEET_BUTTON)).not.toBeOnTheScreen();
  });

  test('leads back to the payment being checked after the app is killed', async () => {
    const {device} = await openPaymentSheet();

    device.restartApp();

    expect(await screen.findByText('Checking your payment')).toBeOnTheScreen();
  });

  test('shows the pending payment on Home at the next launch once it is closed', async () => {
    const {device, turf} = await openPaymentSheet();
    fireEvent.press(screen.getByText(SHEET_BUTTON));

    device.restartApp();

    expect(
      await screen.findByText(`Checking payment · ${turf.name}`),
    ).toBeOnTheScreen();
  });

  test('keeps a retried payment as being checked after another order is opened', async () => {
    const {server, player, turf, device, hold, orderId} =
      await openPaymentSheet();
    await server.gateway.payOrder(orderId, {status: 'failed'});
    fireEvent.press(screen.getByText(SHEET_BUTTON));
    fireEvent.press(await screen.findByText('Retry'));
    await screen.findByText(SHEET_BUTTON);
    const otherHold = await getBody(
      requestHold(player, turf, buildRange('17:00', '18:00')),
    );
    device.restartApp(`checkout/${otherHold.id}`);
    fireEvent.press(await screen.findByText('Pay ₹1,200'));
    await screen.findByText(SHEET_BUTTON);

    device.restartApp(`checkout/${hold.id}`);

    expect(await screen.findByText('Checking your payment')).toBeOnTheScreen();
  });

  test('stays open when the hold ends', async () => {
    const {server} = await openPaymentSheet();

    server.clock.advance(10 * MINUTE_MS);

    await screen.findByText('Still checking your payment');
    expect(screen.getByText(SHEET_BUTTON)).toBeOnTheScreen();
  });
});

describe('slot grid', () => {
  const FREE_SLOT_LABEL = 'Fri 15 Jan, 7:00 pm, ₹600';

  async function openOutdatedGrid() {
    const {server, player, turf} = await setUpVenue({
      openingHours: buildDailyHours('18:00', '21:00'),
    });
    await getBody(requestHold(await signInUser(server), turf, EVENING));
    await renderApp(server, {
      user: player,
      path: `turfs/${turf.id}?date=${FRIDAY}`,
    });
    await screen.findByLabelText('Fri 15 Jan, 7:00 pm, Held');
    server.clock.advance(10 * MINUTE_MS);
  }

  afterEach(() => jest.useRealTimers());

  test('refreshes after 30 seconds', async () => {
    jest.useFakeTimers({advanceTimers: true, doNotFake: NON_INTERVAL_APIS});
    await openOutdatedGrid();

    act(() => jest.advanceTimersByTime(30 * SECOND_MS));

    expect(await screen.findByLabelText(FREE_SLOT_LABEL)).toBeOnTheScreen();
  });

  test('refreshes on pull', async () => {
    await openOutdatedGrid();

    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).pop()!, 'refresh');

    expect(await screen.findByLabelText(FREE_SLOT_LABEL)).toBeOnTheScreen();
  });
});
