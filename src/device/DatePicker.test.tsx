import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '../../test/actions';
import { createTestServices } from '../../test/createTestServices';
import { ServicesContext } from '../services/ServicesContext';
import { FormatterProvider } from '../ui/FormatterProvider';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const androidPicker = jest.mocked(DateTimePickerAndroid);
const PICKED_DATE = new Date(1955, 4, 14);

function renderPicker(platform: 'ios' | 'android') {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const services = createTestServices();
  const onConfirm = jest.fn();
  const createTree = () => (
    <ServicesContext value={services}>
      <services.SafeAreaProvider>
        <FormatterProvider>
          <DatePicker
            title="Birth date"
            mode="date"
            initialValue={new Date(2027, 2, 15)}
            maximumDate={new Date(2027, 2, 15)}
            onConfirm={onConfirm}
            onCancel={() => undefined}
          />
        </FormatterProvider>
      </services.SafeAreaProvider>
    </ServicesContext>
  );
  render(createTree());
  return { onConfirm, rerenderPicker: () => screen.rerender(createTree()) };
}

describe('on Android', () => {
  it('passes a minimumDate, so that dates before 1970 stay selectable', () => {
    renderPicker('android');

    expect(androidPicker.open).toHaveBeenCalledWith(
      expect.objectContaining({ minimumDate: new Date(1900, 0, 1) }),
    );
  });

  it('opens the dialog once across renders', () => {
    renderPicker('android').rerenderPicker();

    expect(androidPicker.open).toHaveBeenCalledTimes(1);
  });

  it('confirms the date that the dialog returns', () => {
    const { onConfirm } = renderPicker('android');

    androidPicker.open.mock.calls[0][0].onValueChange!({} as never, PICKED_DATE);

    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  it('dismisses the dialog when it unmounts', () => {
    renderPicker('android');

    screen.unmount();

    expect(androidPicker.dismiss).toHaveBeenCalledWith('date');
  });
});

it('on iOS confirms the last selected date when Done is pressed', async () => {
  const { onConfirm } = renderPicker('ios');

  fireEvent(screen.UNSAFE_getByType('NativeDateTimePicker' as never), 'valueChange', {}, PICKED_DATE);
  await pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
});
