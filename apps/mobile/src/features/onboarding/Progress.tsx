import { Text, useAnnouncement } from '../../components';

/** What a busy button is waiting for. */
export function Progress({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text role="status" tone="neutral" centered>
      {message}
    </Text>
  );
}
