import { MS_PER_HOUR, MS_PER_MINUTE } from '@dropline/domain';
import { screen } from '@testing-library/react-native';
import {
  buildBreak,
  openBreakTab,
  toTestTimestamp,
} from '../../../test/breakHelpers';
import { TOMORROW, YESTERDAY } from '../../../test/factories';
import { advanceAppTime, press } from '../../../test/renderApp';
import { lightColors } from '../../theme/colors';

const getTimer = () => screen.getByRole('timer');

/** Time passes without any timer firing, as in a suspended app. */
function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

describe('state and allowance', () => {
  test('shows Working with the whole allowance before any break', async () => {
    await openBreakTab();

    expect(screen.getByText('Working')).toBeOnTheScreen();
    expect(screen.getByText('30 min left today')).toBeOnTheScreen();
    expect(screen.getByText('No breaks yet today.')).toBeOnTheScreen();
  });

  test('shows On lunch and an open row after Start lunch', async () => {
    await openBreakTab();

    await press('Start lunch');

    expect(screen.getByText('On lunch')).toBeOnTheScreen();
    expect(screen.getByText('10:00 – now')).toBeOnTheScreen();
  });

  test('subtracts finished and open breaks from the allowance', async () => {
    await openBreakTab({
      breaks: [buildBreak('08:15', '08:25'), buildBreak('09:52', null)],
    });

    expect(screen.getByText('12 min left today')).toBeOnTheScreen();
  });

  test('counts a minute of an open break from its start', async () => {
    await openBreakTab({ breaks: [buildBreak('09:59:30', null)] });

    await advanceAppTime(30_000);

    expect(screen.getByText('29 min left today')).toBeOnTheScreen();
    expect(screen.getByText('1 min')).toBeOnTheScreen();
  });

  test('shows a negative allowance in red', async () => {
    await openBreakTab({ breaks: [buildBreak('09:25', null)] });

    expect(screen.getByText('−5 min left today')).toHaveStyle({
      color: lightColors.danger,
    });
  });

  test('uploads a lunch that was taken offline with its own times', async () => {
    const app = await openBreakTab();
    await app.goOffline();
    await press('Start lunch');
    skipTime(20 * MS_PER_MINUTE);
    await press('End lunch');
    skipTime(MS_PER_HOUR);

    await app.goOnline();

    expect([...app.server.database.breaks.values()]).toMatchObject([
      { startAt: toTestTimestamp('10:00'), endAt: toTestTimestamp('10:20') },
    ]);
  });

  test('stays Working and says why when Start lunch cannot be stored', async () => {
    const { services } = await openBreakTab();
    jest
      .spyOn(services.keyValueStorage, 'setItem')
      .mockRejectedValue(new Error('The disk is full'));

    await press('Start lunch');

    expect(screen.getByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByText('Working')).toBeOnTheScreen();
  });

  test('does not claim that there are no breaks on a date that is not downloaded', async () => {
    const app = await openBreakTab();
    await app.goOffline();

    skipTime(48 * MS_PER_HOUR);
    await app.setAppState('active');

    expect(
      screen.getByText('Today’s breaks aren’t downloaded yet.'),
    ).toBeOnTheScreen();
  });
});

describe('timer', () => {
  test('counts the seconds of the open break', async () => {
    await openBreakTab({ breaks: [buildBreak('09:52', null)] });

    await advanceAppTime(5000);

    expect(getTimer()).toHaveTextContent('08:05');
  });

  test('shows hours from the first hour on', async () => {
    await openBreakTab({ breaks: [buildBreak('08:55', null)] });

    expect(getTimer()).toHaveTextContent('1:05:00');
  });

  test('renders no text but the elapsed time when a second passes', async () => {
    await openBreakTab({ breaks: [buildBreak('09:52', null)] });
    // The tab bar renders once more when the tab transition ends.
    await advanceAppTime(1000);
    // Each render gives a text a new props object.
    const getTextProps = () => screen.getAllByText(/./).map(text => text.props);
    const previousProps = getTextProps();

    await advanceAppTime(1000);

    const renderedTexts = getTextProps()
      .filter(props => !previousProps.includes(props))
      .map(props => props.children);
    expect(renderedTexts).toEqual(['08:02']);
  });

  test('is right on returning from the background', async () => {
    const app = await openBreakTab({ breaks: [buildBreak('10:00', null)] });
    await app.setAppState('background');
    skipTime(17 * MS_PER_MINUTE);

    await app.setAppState('active');

    expect(getTimer()).toHaveTextContent('17:00');
    expect(screen.getByText('13 min left today')).toBeOnTheScreen();
  });

  test('is right on returning from another tab', async () => {
    await openBreakTab({ breaks: [buildBreak('10:00', null)] });
    await press('Stops', 'tab');
    await advanceAppTime(20_000);

    await press('Break', 'tab');

    expect(getTimer()).toHaveTextContent('00:20');
  });

  test('is right after a restart with no connection', async () => {
    const app = await openBreakTab();
    await app.goOffline();
    await press('Start lunch');
    skipTime(9 * MS_PER_MINUTE);

    await app.restart();
    await press('Break', 'tab');

    expect(getTimer()).toHaveTextContent('09:00');
  });

  test.each([MS_PER_HOUR, -MS_PER_HOUR])(
    'is right within a second after the device clock moves by %i ms',
    async skewMs => {
      const app = await openBreakTab({ breaks: [buildBreak('09:52', null)] });

      await app.setAppState('background');
      app.services.clock.skewMs = skewMs;
      await app.setAppState('active');

      expect(getTimer()).toHaveTextContent(/^08:0[01]$/);
    },
  );

  test('is never negative after the device clock is set back offline', async () => {
    const app = await openBreakTab({ breaks: [buildBreak('09:52', null)] });
    await app.goOffline();

    app.services.clock.skewMs = -MS_PER_HOUR;
    await advanceAppTime(1000);

    expect(getTimer()).toHaveTextContent('00:00');
  });
});

describe('list', () => {
  test('lists the latest break first', async () => {
    await openBreakTab({
      breaks: [buildBreak('08:15', '08:25'), buildBreak('09:00', '09:05')],
    });

    expect(screen.getAllByText(/ – /).map(text => text.props.children)).toEqual(
      ['09:00 – 09:05', '08:15 – 08:25'],
    );
  });

  test('marks a break as auto-closed after 12 hours, offline too', async () => {
    const app = await openBreakTab({ breaks: [buildBreak('10:00', null)] });
    await app.goOffline();

    skipTime(12 * MS_PER_HOUR + MS_PER_MINUTE);
    await app.setAppState('active');

    expect(screen.getByText('10:00 – 22:00')).toBeOnTheScreen();
    expect(screen.getByText('Auto-closed after 12 h')).toBeOnTheScreen();
    expect(screen.getByText('Working')).toBeOnTheScreen();
  });

  test('still shows an auto-closed break the next day, read-only', async () => {
    const app = await openBreakTab({ breaks: [buildBreak('10:00', null)] });

    skipTime(24 * MS_PER_HOUR);
    await app.setAppState('active');

    expect(screen.getByText('Auto-closed after 12 h')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Edit break/ })).toBeNull();
  });

  test('drops a finished break from the screen on the next day', async () => {
    const app = await openBreakTab({ breaks: [buildBreak('08:15', '08:25')] });

    jest.setSystemTime(new Date(toTestTimestamp('06:00', TOMORROW)));
    await app.setAppState('active');

    expect(screen.queryByText('08:15 – 08:25')).toBeNull();
    expect(screen.getByText('30 min left today')).toBeOnTheScreen();
  });

  describe('with a break open since yesterday', () => {
    const breaks = [buildBreak('23:50', null, { date: YESTERDAY })];

    test('lists it under its date and leaves today’s allowance whole', async () => {
      await openBreakTab({ breaks });

      expect(screen.getByText('Mon, Jan 11')).toBeOnTheScreen();
      expect(screen.getByText('30 min left today')).toBeOnTheScreen();
    });

    test('says which date’s allowance it uses', async () => {
      await openBreakTab({ breaks });

      expect(
        screen.getByText('This break counts toward Mon, Jan 11.'),
      ).toBeOnTheScreen();
    });

    test('ends it without a note and keeps its row', async () => {
      await openBreakTab({ breaks });

      await press('End lunch');

      expect(screen.getByText('23:50 – 10:00')).toBeOnTheScreen();
    });
  });
});
