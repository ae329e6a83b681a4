import {useState, type ReactElement} from 'react';
import type {CodeRequest} from '../../hooks/session/useRequestCode';
import {CodeStep, type CodeSubmissionProps} from './CodeStep';
import type {PhoneStepProps} from './PhoneFields';

interface VerificationStepsProps extends CodeSubmissionProps {
  renderPhoneStep: (props: PhoneStepProps) => ReactElement;
}

/** Requests a code for a phone number, and then passes the entered code to `submission`. */
export function VerificationSteps({
  renderPhoneStep,
  ...submissionProps
}: VerificationStepsProps): ReactElement {
  const [initialPhone, setInitialPhone] = useState('');
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);
  if (!codeRequest) {
    return renderPhoneStep({initialPhone, onCodeSent: setCodeRequest});
  }
  return (
    <CodeStep
      // A new code resets the input and the countdown.
      key={codeRequest.resendAt}
      {...codeRequest}
      {...submissionProps}
      onCodeSent={setCodeRequest}
      onEditPhone={() => {
        submissionProps.submission.reset();
        setInitialPhone(codeRequest.phone);
        setCodeRequest(null);
      }}
    />
  );
}
