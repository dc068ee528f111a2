import { act, fireEvent, screen } from '@testing-library/react-native';
import { fillField, openTimelineEntry, pressButton, pressControl } from '../../../../test/actions';
import {
  generateResult,
  listDraftFormNames,
  MASKED_NOTES,
  NOTES,
  openAiSheet,
  pressStructureWithAi,
  renderAppWithAi,
  sendText,
  toggleReviewCheckbox,
  waitForResult,
} from '../../../../test/aiActions';
import { restartApp } from '../../../../test/renderApp';
import * as masking from '../../../domain/masking/maskIdentifiers';

const EDITED_TEXT = '[patient] slept badly all week.';

async function editText(text: string) {
  await pressButton('Edit text');
  await fillField('Text to send', text);
}

async function keepDraftAndLeave() {
  await pressButton('Cancel');
  await pressButton('Keep as draft');
}

function getReviewCheckbox() {
  return screen.getByRole('checkbox', { name: 'I removed identifiers' });
}

describe('review', () => {
  it('shows the warning and the destination host', async () => {
    await renderAppWithAi();

    await openAiSheet();

    expect(
      screen.getByText('Remove names, documents and other identifiers before sending.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('To ai.example')).toBeOnTheScreen();
  });

  it('prefills from notes that are not saved yet', async () => {
    await renderAppWithAi();
    await openTimelineEntry();
    await fillField('Notes', 'Helena slept badly all week.');

    await pressStructureWithAi();

    expect(screen.getByText(EDITED_TEXT)).toBeOnTheScreen();
  });

  it('restores a hidden name on Undo', async () => {
    await renderAppWithAi();
    await openAiSheet();

    await pressButton('Undo [person 1]');

    expect(screen.getByText(/^\[patient\] had .* sister Marta\.$/)).toBeOnTheScreen();
  });

  it('offers no Undo for the patient', async () => {
    await renderAppWithAi();

    await openAiSheet();

    expect(screen.queryByRole('button', { name: 'Undo [patient]' })).toBeNull();
  });

  it('lists hidden items beyond the twelfth on request', async () => {
    const notes = Array.from({ length: 13 }, (_, index) => `Seen March ${index + 1}.`).join(' ');
    await renderAppWithAi({ notes });
    await openAiSheet();
    expect(screen.queryByText('March 13')).toBeNull();

    await pressButton('Show all 13');

    expect(screen.getByText('March 13')).toBeOnTheScreen();
  });

  it('masks a candidate with one press', async () => {
    await renderAppWithAi();
    await openAiSheet();
    await pressButton('Undo [person 1]');

    await pressButton('Hide Marta');

    expect(screen.getByText(MASKED_NOTES)).toBeOnTheScreen();
  });

  it.each([
    ['an edit', () => editText(EDITED_TEXT)],
    ['Undo', () => pressButton('Undo [person 1]')],
  ])('clears the checkbox after %s', async (_name, changeText) => {
    await renderAppWithAi();
    await openAiSheet();
    await toggleReviewCheckbox();

    await changeText();

    expect(getReviewCheckbox()).not.toBeChecked();
  });

  it.each([
    [19, 'Write at least 20 characters to send.'],
    [8001, 'Remove 1 character to send.'],
  ])('disables Send for %d characters', async (length, expectedReason) => {
    await renderAppWithAi();
    await openAiSheet();

    await editText('a'.repeat(length));
    await toggleReviewCheckbox();

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('masks the notes once, however the text is edited', async () => {
    const maskSpy = jest.spyOn(masking, 'maskIdentifiers');
    await renderAppWithAi();
    await openAiSheet();

    await editText(EDITED_TEXT);
    await pressButton('Finish editing');

    expect(maskSpy).toHaveBeenCalledTimes(1);
  });

  it('disables Send without a key', async () => {
    const { services } = await renderAppWithAi();
    await services.secureStore.deleteItem('aiKey');

    await openAiSheet();
    await toggleReviewCheckbox();

    expect(screen.getByText('No AI key is set.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('sending', () => {
  it.each([20, 8000])('sends %d edited characters with the chosen template', async (length) => {
    const { services } = await renderAppWithAi();
    await openAiSheet();
    await pressControl('radio', 'BIRP');
    await editText('a'.repeat(length));

    await sendText();
    await waitForResult();

    expect(services.structuring.requests).toMatchObject([
      { template: 'BIRP', maskedText: 'a'.repeat(length) },
    ]);
  });

  it('sends one request for a double tap', async () => {
    const { services } = await renderAppWithAi();
    await openAiSheet();
    await toggleReviewCheckbox();
    const sendButton = screen.getByRole('button', { name: 'Send' });

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
    await waitForResult();

    expect(services.structuring.requests).toHaveLength(1);
  });

  it('masks a name that was typed back in, clears the checkbox and sends nothing', async () => {
    const { services } = await renderAppWithAi();
    await openAiSheet();
    await editText('helena slept badly all week.');

    await sendText();
    await pressButton('OK');

    expect(screen.getByText(EDITED_TEXT)).toBeOnTheScreen();
    expect(getReviewCheckbox()).not.toBeChecked();
    expect(services.structuring.requests).toEqual([]);
  });

  it.each([
    ['keyInvalid', 'Key invalid'],
    ['rateLimited', 'Try again shortly'],
    ['unavailable', 'Service unavailable, draft kept'],
    ['blocked', 'No result'],
    ['misconfigured', 'Model or address not found'],
    ['noCredit', 'Account has no credit'],
    ['truncated', 'The reply was cut short'],
  ] as const)('shows the message for %s and keeps the edited text', async (failure, expectedMessage) => {
    const { services } = await renderAppWithAi();
    services.structuring.failure = failure;
    await openAiSheet();
    await editText(EDITED_TEXT);

    await sendText();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText(EDITED_TEXT)).toBeOnTheScreen();
  });

  it('drops "Key invalid" after a new key is saved', async () => {
    const { services } = await renderAppWithAi();
    services.structuring.failure = 'keyInvalid';
    await openAiSheet();
    await sendText();

    await pressButton(/^Key invalid/);
    await fillField('AI key', 'new-key');
    await pressButton('Save');

    expect(await screen.findByText(MASKED_NOTES)).toBeOnTheScreen();
    expect(screen.queryByText('Key invalid')).toBeNull();
  });

  it('aborts the request on cancel and ignores its late reply', async () => {
    const { services, database } = await renderAppWithAi();
    services.structuring.setRepliesHeld(true);
    await openAiSheet();
    await sendText();

    await pressButton('Cancel sending');
    await act(async () => services.structuring.setRepliesHeld(false));

    expect(services.structuring.requests[0].signal.aborted).toBe(true);
    expect(screen.getByText(MASKED_NOTES)).toBeOnTheScreen();
    expect(await listDraftFormNames(database)).toEqual([]);
  });

  it('shows unparsable output as one Summary section', async () => {
    const { services } = await renderAppWithAi();
    services.structuring.createReply = () => 'Anxious, and argued at home.';

    await generateResult();

    expect(screen.getByLabelText('Summary')).toHaveDisplayValue('Anxious, and argued at home.');
    expect(screen.queryByLabelText('Subjective')).toBeNull();
  });

  it('asks before a new request replaces an unaccepted result', async () => {
    const { services } = await renderAppWithAi();
    await generateResult();
    await restartApp(services);
    await openAiSheet();

    await sendText();

    expect(await screen.findByText('Replace the unfinished record?')).toBeOnTheScreen();
    expect(services.structuring.requests).toHaveLength(1);
  });
});

describe('the draft of the edited text', () => {
  it('is offered in the session editor', async () => {
    await renderAppWithAi();
    await openAiSheet();
    await editText(EDITED_TEXT);
    await keepDraftAndLeave();

    await pressButton(/^Text for AI/);

    expect(await screen.findByText(EDITED_TEXT)).toBeOnTheScreen();
  });

  it('gives way to notes that changed afterwards', async () => {
    await renderAppWithAi();
    await openAiSheet();
    await editText(EDITED_TEXT);
    await keepDraftAndLeave();
    await fillField('Notes', `${NOTES} Slept well.`);

    await pressStructureWithAi();

    expect(screen.getByText(`${MASKED_NOTES} Slept well.`)).toBeOnTheScreen();
  });

  it('returns after the result is discarded', async () => {
    const { database } = await renderAppWithAi();
    await openAiSheet();
    await editText(EDITED_TEXT);
    await sendText();
    await waitForResult();

    await pressButton('Discard');
    await pressButton('Discard record');

    expect(await screen.findByText(EDITED_TEXT)).toBeOnTheScreen();
    expect(await listDraftFormNames(database)).toEqual(['aiSheet']);
  });
});
