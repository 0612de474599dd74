import { useEffect, useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { listMail, type Mail, type StackAddress } from '../../client/devService.ts';
import { panelStyles } from './panelStyles';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_MAIL_COUNT = 3;

export function InboxSection({ stack }: { stack: StackAddress }): ReactNode {
  const [mails, setMails] = useState<Mail[]>([]);
  const [isReachable, setIsReachable] = useState(true);

  useEffect(() => {
    async function refreshInbox(): Promise<void> {
      const newMails = await listMail(stack).catch(() => null);
      setIsReachable(newMails !== null);
      setMails(newMails?.slice(-VISIBLE_MAIL_COUNT).reverse() ?? []);
    }
    void refreshInbox();
    const timer = setInterval(refreshInbox, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [stack]);

  return (
    <>
      <Text style={panelStyles.heading}>Emails</Text>
      {mails.length === 0 && (
        <Text style={panelStyles.detail}>
          {isReachable
            ? 'Sign in with any address. Its code appears here.'
            : 'The dev service does not answer. Is npm run dev running?'}
        </Text>
      )}
      {mails.map((mail) => (
        <View key={mail.id} style={panelStyles.row}>
          <Text selectable style={mail.code ? panelStyles.code : panelStyles.title}>
            {mail.code ?? mail.subject}
          </Text>
          <Text style={panelStyles.detail}>{mail.recipient}</Text>
        </View>
      ))}
    </>
  );
}
