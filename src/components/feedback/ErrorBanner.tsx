import { Banner } from './Banner';

export function ErrorBanner({ message }: { message?: string | null }) {
  return message ? <Banner tone="danger" icon="alert-circle-outline" message={message} /> : null;
}
