import { useEffect, useState } from 'react';
import { findLatestSignInCode, type SentSignInCode } from '../backend/signInCodeLookup.ts';
import { API_URL } from './apiUrl.ts';
import { showSystemBanner } from './SystemBanner.tsx';

const POLL_INTERVAL_MS = 1000;

async function fetchLatestCode(): Promise<SentSignInCode | undefined> {
  const response = await fetch(`${API_URL}/dev/emails`);
  return findLatestSignInCode((await response.json()) as { to: string; subject: string }[]);
}

/** Polls the development mailer. With `hasBanner`, a code that arrives after the page loaded is shown as a banner. */
export function useLatestSignInCode({ hasBanner }: { hasBanner: boolean }): SentSignInCode | undefined {
  const [latestCode, setLatestCode] = useState<SentSignInCode>();

  useEffect(() => {
    let isFirstResponse = true;
    let previousCode: string | undefined;

    function handleCode(sentCode: SentSignInCode | undefined): void {
      if (sentCode && sentCode.code !== previousCode) {
        setLatestCode(sentCode);
        if (hasBanner && !isFirstResponse)
          showSystemBanner({ appName: 'Mail', text: `${sentCode.code} is the code for ${sentCode.to}` });
      }
      isFirstResponse = false;
      previousCode = sentCode?.code;
    }

    // A failed poll means that the browser is offline or the API is restarting; the next poll retries.
    const pollMailer = (): void => void fetchLatestCode().then(handleCode, () => undefined);
    pollMailer();
    const timer = setInterval(pollMailer, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasBanner]);

  return latestCode;
}
