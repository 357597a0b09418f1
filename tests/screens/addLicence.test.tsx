import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFailingHandler } from '@/tests/support/createFailingHandler';
import {
  expectFullLicence,
  expectTexts,
  licence,
  readDeviceStorage,
  renderSignedIn,
  submitForm,
} from '@/tests/support/licenceScreens';
import { enterText, pressControl } from '@/tests/support/renderApp';

jest.mock('expo-brightness');
jest.mock('expo-keep-awake');

function renderForm(linkLicence) {
  return renderSignedIn('/licence', { licences: [], handlers: { linkLicence } });
}

describe('add form', () => {
  it('sends normalized details with the date from the native picker', async () => {
    const linkLicence = jest.fn(() => licence);
    await renderForm(linkLicence);

    await submitForm(' 2648-1093 57', ' o’neil ');

    expect(linkLicence).toHaveBeenCalledWith({
      number: '2648109357',
      surname: 'o’neil',
      dateOfBirth: '1984-06-12',
    });
  });

  it('opens a native picker that selects the year directly', async () => {
    await renderForm(() => licence);

    await pressControl(/^Date of birth/);

    if (Platform.OS === 'ios') {
      expect(screen.UNSAFE_getByProps({ mode: 'date' }).props.display).toBe('spinner');
    } else {
      expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
        expect.objectContaining({ startOnYearSelection: true }),
      );
    }
  });

  it('is replaced by the added licence', async () => {
    const { getPathname } = await renderForm(() => licence);

    await submitForm();
    expectFullLicence();
    await pressControl('Back');

    expect(getPathname()).toBe('/');
  });

  it('stores the licence without the date of birth', async () => {
    await renderForm(() => licence);

    await submitForm();

    expect(await readDeviceStorage()).toContain('2648109357');
    expect(await readDeviceStorage()).not.toMatch(/1984-06-12|dateOfBirth/);
  });

  it('shows an error for each empty field', async () => {
    await renderForm(() => licence);

    await pressControl('Add licence');

    expectTexts(/^Enter the full number/, /^Enter the surname/, 'Choose your date of birth.');
  });

  it.each([
    ['licenceNotFound', 'Licence details not found'],
    ['upstreamUnavailable', 'The licensing service isn’t answering'],
    ['rateLimited', 'Try again in 10 minutes.'],
    ['unauthenticated', 'Sign in again to add a licence'],
    ['unreachable', 'Couldn’t add your licence'],
  ])('after %s shows "%s", keeps the input and stores nothing', async (reason, expectedText) => {
    await renderForm(createFailingHandler(reason, 600));

    await submitForm('2648109375');

    expectTexts(expectedText, 'Jun 12, 1984');
    expect(screen.getByDisplayValue('2648109375')).toBeOnTheScreen();
    expect(await readDeviceStorage()).not.toMatch(/2648109375|1984-06-12/);
  });

  it('asks before discarding input', async () => {
    await renderForm(() => licence);
    await enterText('Surname', 'Reid');

    await pressControl('Back');

    expectTexts('Discard your changes?');
  });
});
