import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { getErrorText } from '../api/errorText';
import { ApiError } from '../api/errors';
import { useCountdown } from '../hooks/useCountdown';
import { getText } from '../locales';
import { showToast } from '../stores/toast';
import { sizes, useColors } from '../theme';
import { CodeField } from './ui/CodeField';
import { SubmitError } from './ui/SubmitError';
import { Text } from './ui/Text';
import { TextButton } from './ui/TextButton';

const RESEND_DELAY_SECONDS = 30;

interface CodeEntryProps {
  submitCode: (code: string) => Promise<unknown>;
  resendCode: () => Promise<unknown>;
}

/** Takes an emailed code, submits it on the last digit, and offers a new one after a countdown. */
export function CodeEntry({ submitCode, resendCode }: CodeEntryProps): ReactElement {
  const colors = useColors();
  const [code, setCode] = useState('');
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<{ error: Error; retry: () => void } | null>(null);
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const isCodeRefused = isCodeRefusal(failure?.error);

  async function runStep(step: () => Promise<unknown>): Promise<void> {
    setFailure(null);
    setIsBusy(true);
    await step().catch((error: Error) => {
      setFailure({ error, retry: () => runStep(step) });
      if (isCodeRefusal(error)) {
        setCode('');
      }
    });
    setIsBusy(false);
  }

  async function requestNewCode(): Promise<void> {
    await resendCode();
    setCode('');
    restartCountdown();
    showToast({ message: getText('common.codeResent') });
  }

  return (
    <>
      <CodeField
        value={code}
        error={isCodeRefused && code === '' ? getErrorText(failure?.error) : undefined}
        onChange={(digits) => !isBusy && setCode(digits)}
        onComplete={(digits) => !isBusy && runStep(() => submitCode(digits))}
      />
      {failure && !isCodeRefused && <SubmitError error={failure.error} onRetry={failure.retry} />}
      <View style={{ minHeight: sizes.touchTarget, justifyContent: 'center' }}>
        {isBusy ? (
          <ActivityIndicator aria-label={getText('common.loading')} color={colors.brand} />
        ) : (
          <ResendButton waitSeconds={remainingSeconds} onPress={() => runStep(requestNewCode)} />
        )}
      </View>
    </>
  );
}

interface ResendButtonProps {
  waitSeconds: number;
  onPress: () => void;
}

function ResendButton({ waitSeconds, onPress }: ResendButtonProps): ReactElement {
  if (waitSeconds === 0) {
    return <TextButton label={getText('common.resendCode')} onPress={onPress} />;
  }
  return (
    <Text variant="secondary" color="foregroundMuted" align="center">
      {getText('common.resendCodeIn', { seconds: waitSeconds })}
    </Text>
  );
}

function isCodeRefusal(error: Error | undefined): boolean {
  return error instanceof ApiError && error.status === 422;
}
