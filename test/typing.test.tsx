import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, openNewSession } from './actions';
import { addPatient } from './builders';
import { renderApp } from './renderApp';

const LONG_NOTE = 'A dictated sentence. '.repeat(400);

async function openLongNote() {
  await renderApp({ seed: addPatient });
  await openNewSession();
  await fillField('Notes', LONG_NOTE);
  await screen.findByText('Draft saved');
}

/** A host element receives a new props object whenever its component renders. */
function listHostElements() {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');
}

it('echoes typed text synchronously and unchanged, which dictation needs', async () => {
  await openLongNote();

  fireEvent.changeText(screen.getByLabelText('Notes'), ' two  spaces\uFFFC ');

  expect(screen.getByLabelText('Notes').props.value).toBe(' two  spaces\uFFFC ');
});

it('takes the last dictated words from the end-editing event', async () => {
  await openLongNote();

  fireEvent(screen.getByLabelText('Notes'), 'endEditing', { nativeEvent: { text: 'Final words' } });

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Final words');
});

it('re-renders only the notes field and the draft status for a keystroke', async () => {
  await openLongNote();
  const propsBefore = new Set(listHostElements().map((element) => element.props));

  await fillField('Notes', `${LONG_NOTE}x`);

  const renderedElements = listHostElements().filter((element) => !propsBefore.has(element.props));
  // The view is the row around the status text.
  expect(renderedElements.map((element) => element.type)).toEqual(['View', 'Text', 'TextInput']);
});
