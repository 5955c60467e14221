import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import type { MailDraft, Support } from '@/ports/support';

function writeAttachment(diagnostics: string): string {
  const file = new File(Paths.cache, 'waychime-diagnostics.txt');
  file.write(diagnostics);
  return file.uri;
}

async function composeMail({ recipient, subject, diagnostics }: MailDraft): Promise<void> {
  if (await isAvailableAsync()) {
    const attachments = diagnostics === null ? [] : [writeAttachment(diagnostics)];
    await composeAsync({ recipients: [recipient], subject, attachments });
    return;
  }
  // The iOS composer needs Apple Mail. A link reaches any other mail app, without attachments.
  const text = encodeURIComponent(diagnostics ?? '');
  await Linking.openURL(`mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${text}`);
}

export function createSupport(): Support {
  return {
    emailAddress: process.env.EXPO_PUBLIC_SUPPORT_EMAIL || null,
    appVersion: Constants.expoConfig?.version ?? '',
    systemVersion: `${Platform.OS} ${Platform.Version}`,
    composeMail,
    openPage: async (url) => void (await openBrowserAsync(url)),
  };
}
