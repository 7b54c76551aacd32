import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation, Sheet } from '../../ui';
import {
  useCredentialPrompt,
  type CredentialHandlers,
} from '../hooks/useCredentialPrompt';
import { CredentialPad } from './CredentialPad';

export interface PinQuestion {
  title: string;
  message: string;
  confirmLabel: string;
}

interface PinSheetProps extends CredentialHandlers {
  description: string;
  /** A question that the user must confirm first. Only its initial value counts. */
  question?: PinQuestion;
  /** Lets the user close the sheet while the action runs. Only for an action that moves no money. */
  isCancellable?: boolean;
  onClose: () => void;
}

/** Takes the credential for one action. */
export function PinSheet({
  description,
  question: initialQuestion,
  isCancellable,
  onClose,
  ...handlers
}: PinSheetProps): ReactElement {
  const { t } = useTranslation();
  const prompt = useCredentialPrompt(handlers);
  const [question, setQuestion] = useState(initialQuestion);
  return (
    <Sheet
      title={question?.title ?? t('pin.enterTitle')}
      isBusy={prompt.isBusy && !isCancellable}
      onClose={onClose}
    >
      {question ? (
        <Confirmation
          message={question.message}
          confirmLabel={question.confirmLabel}
          onConfirm={() => setQuestion(undefined)}
          onCancel={onClose}
        />
      ) : (
        <CredentialPad description={description} prompt={prompt} />
      )}
    </Sheet>
  );
}
