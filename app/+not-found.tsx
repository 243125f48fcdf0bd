import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/src/screens/errors/NotFoundScreen';

export default function NotFoundRoute(): ReactElement {
  return <NotFoundScreen subject="page" />;
}
