import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import '../../src/constants/i18n';
import {createNotifier} from '../../src/platform/native/notifier';
import {setPlatform} from './setPlatform';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const notifeeMock = jest.mocked(notifee);
const pendingTriggers = new Map<string, object>();
const pressDetail = {
  notification: {data: {path: '/bookings/1'}},
  pressAction: {id: 'default'},
};

function buildReminder(id: string, minutesFromNow: number) {
  return {
    id,
    title: 'Football at 7',
    body: 'Arena',
    path: `/bookings/${id}`,
    triggerAt: Date.now() + minutesFromNow * 60_000,
  };
}

function getPendingIds(): string[] {
  return [...pendingTriggers.keys()];
}

async function emitEvent(
  source: 'onForegroundEvent' | 'onBackgroundEvent',
  type = EventType.PRESS,
): Promise<void> {
  await notifeeMock[source].mock.lastCall?.[0]({type, detail: pressDetail});
}

beforeEach(() => {
  pendingTriggers.clear();
  notifeeMock.getInitialNotification.mockResolvedValue(pressDetail);
  notifeeMock.getTriggerNotificationIds.mockImplementation(async () =>
    getPendingIds(),
  );
  notifeeMock.createTriggerNotification.mockImplementation(
    async ({id = ''}, trigger) => {
      pendingTriggers.set(id, trigger);
      return id;
    },
  );
  notifeeMock.cancelTriggerNotifications.mockImplementation(async ids =>
    ids?.forEach(id => pendingTriggers.delete(id)),
  );
  notifeeMock.cancelAllNotifications.mockImplementation(async () =>
    pendingTriggers.clear(),
  );
});

test.each([
  ['DENIED', false],
  ['NOT_DETERMINED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
] as const)(
  'reports the permission status %s as %s',
  async (status, expected) => {
    notifeeMock.requestPermission.mockResolvedValueOnce({
      ...(await notifee.getNotificationSettings()),
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await createNotifier().requestPermission()).toBe(expected);
  },
);

test.each([
  ['android', '&lt;b>Bat &amp; Ball'],
  ['ios', '<b>Bat & Ball'],
] as const)('keeps markup as text on %s', async (platform, expected) => {
  setPlatform(platform);

  await createNotifier().showNotification({
    ...buildReminder('1', 0),
    body: '<b>Bat & Ball',
  });

  expect(notifeeMock.displayNotification.mock.lastCall?.[0].body).toBe(
    expected,
  );
});

describe('replaceSchedule', () => {
  test('skips a trigger in the past', async () => {
    await createNotifier().replaceSchedule([
      buildReminder('past', -1),
      buildReminder('now', 0),
      buildReminder('future', 1),
    ]);

    expect(getPendingIds()).toEqual(['future']);
  });

  test('keeps the earliest 50 triggers', async () => {
    const reminders = Array.from({length: 60}, (_, index) =>
      buildReminder(`${index}`, index + 1),
    );

    await createNotifier().replaceSchedule([...reminders].reverse());

    expect(getPendingIds()).toEqual(reminders.slice(0, 50).map(({id}) => id));
  });

  test('cancels a trigger that is no longer listed', async () => {
    const notifier = createNotifier();
    await notifier.replaceSchedule([
      buildReminder('cancelled', 10),
      buildReminder('kept', 20),
    ]);

    await notifier.replaceSchedule([buildReminder('kept', 20)]);

    expect(getPendingIds()).toEqual(['kept']);
  });

  test('uses an alarm that needs no exact-alarm permission', async () => {
    const reminder = buildReminder('1', 10);

    await createNotifier().replaceSchedule([reminder]);

    expect(pendingTriggers.get('1')).toMatchObject({
      timestamp: reminder.triggerAt,
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  });

  test('leaves no trigger when clearNotifications is called meanwhile', async () => {
    const notifier = createNotifier();

    await Promise.all([
      notifier.replaceSchedule([buildReminder('1', 10)]),
      notifier.clearNotifications(),
    ]);

    expect(getPendingIds()).toEqual([]);
  });

  test('succeeds after a previous call has failed', async () => {
    const notifier = createNotifier();
    notifeeMock.createChannel.mockRejectedValueOnce(new Error('Unavailable'));
    await expect(notifier.replaceSchedule([])).rejects.toThrow('Unavailable');

    await notifier.replaceSchedule([buildReminder('1', 10)]);

    expect(getPendingIds()).toEqual(['1']);
  });
});

describe('onPress', () => {
  const onPress = jest.fn();

  beforeEach(() => onPress.mockClear());

  test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'reports the path of a press from %s',
    async source => {
      createNotifier().onPress(onPress);

      await emitEvent(source);

      expect(onPress.mock.calls).toEqual([['/bookings/1']]);
    },
  );

  test('ignores a dismissal', async () => {
    createNotifier().onPress(onPress);

    await emitEvent('onForegroundEvent', EventType.DISMISSED);

    expect(onPress).not.toHaveBeenCalled();
  });

  test('stops reporting after the unsubscribe call', async () => {
    const unsubscribe = createNotifier().onPress(onPress);

    unsubscribe();
    await emitEvent('onForegroundEvent');

    expect(onPress).not.toHaveBeenCalled();
  });

  test.each(['ios', 'android'] as const)(
    'on %s reports a press from before the subscription once',
    async platform => {
      setPlatform(platform);
      const notifier = createNotifier();
      await emitEvent('onBackgroundEvent');

      notifier.onPress(onPress);
      await new Promise(setImmediate);

      expect(onPress.mock.calls).toEqual([['/bookings/1']]);
    },
  );

  test('reports the initial notification on Android', async () => {
    setPlatform('android');

    const path = await new Promise(resolve =>
      createNotifier().onPress(resolve),
    );

    expect(path).toBe('/bookings/1');
  });
});
