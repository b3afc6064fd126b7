import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { CodeInput } from './code-input';
import { TextField } from './text-field';

describe('CodeInput', () => {
  function renderCodeInput(value) {
    const handlers = { onChangeText: jest.fn(), onComplete: jest.fn() };
    render(<CodeInput label="Code" value={value} {...handlers} />);
    return handlers;
  }

  test.each(['048213', ' 048 213 ', '048-213', 'Your code is 048213. It expires in 10 minutes.'])(
    'completes with the code in the pasted text %j',
    (text) => {
      const { onComplete } = renderCodeInput('');

      fireEvent.changeText(screen.getByLabelText('Code'), text);

      expect(onComplete).toHaveBeenCalledWith('048213');
    },
  );

  test('replaces typed digits with a code pasted after them', () => {
    const { onChangeText } = renderCodeInput('99');

    fireEvent.changeText(screen.getByLabelText('Code'), '99048213');

    expect(onChangeText).toHaveBeenCalledWith('048213');
  });

  test('keeps the caret, without which Android shows no Paste menu', () => {
    renderCodeInput('');

    expect(screen.getByLabelText('Code')).not.toHaveProp('caretHidden', true);
  });

  test('requests autofill of an emailed code', () => {
    renderCodeInput('');

    expect(screen.getByLabelText('Code')).toHaveProp(
      'autoComplete',
      Platform.select({ android: 'email-otp', ios: 'one-time-code' }),
    );
  });

  test('does not complete with five digits', () => {
    const { onComplete } = renderCodeInput('0482');

    fireEvent.changeText(screen.getByLabelText('Code'), '04821');

    expect(onComplete).not.toHaveBeenCalled();
  });
});

describe('TextField', () => {
  test('counts a surrogate pair as one character', () => {
    render(<TextField label="Message" value="Hi 👋" multiline characterLimit={1000} />);

    expect(screen.getByText('4 / 1,000')).toBeOnTheScreen();
  });

  test('replaces the hint with the error', () => {
    render(<TextField label="Handle" value="mia" hint="Letters and digits" error="That handle is taken" />);

    expect(screen.getByRole('alert')).toHaveTextContent('That handle is taken');
    expect(screen.queryByText('Letters and digits')).toBeNull();
  });
});
