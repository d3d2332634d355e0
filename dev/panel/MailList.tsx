import { useEffect, useState } from 'react';
import type { Mail } from '../../server/mail/mailer';
import { Card, Section, Text } from '../../src/components';
import { readMailedCode } from '../stand-ins/mailer';

const POLL_INTERVAL_MS = 1_500;
const MAX_LISTED_MAILS = 2;

type Props = { serverUrl: string };

export const MailList = ({ serverUrl }: Props) => {
  const [mails, setMails] = useState<Mail[]>([]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return undefined;
    const fetchMails = () =>
      fetch(`${serverUrl}/dev/mail`)
        .then((response) => response.json())
        .then(setMails, () => setHasFailed(true));
    const timer = setInterval(fetchMails, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [serverUrl, hasFailed]);

  return (
    <Section title="Mail sent">
      {hasFailed && <Text tone="amber">The API is not running. The terminal says why.</Text>}
      {!hasFailed && mails.length === 0 && <Text tone="sage">Sign-in codes appear here</Text>}
      {mails.slice(0, MAX_LISTED_MAILS).map((mail) => (
        <Card key={mail.text}>
          <Text tone="sage">To {mail.to}</Text>
          <Text>{mail.subject}</Text>
          <Text selectable tone="mint" size="figure">
            {readMailedCode(mail.text)}
          </Text>
        </Card>
      ))}
    </Section>
  );
};
