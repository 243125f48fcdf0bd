import { mdiAlert } from '@mdi/js';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { RowText } from './RowText';
import type { ProblemText } from '../../src/ProblemText';

export function ProblemRow({ title, advice }: ProblemText): ReactElement {
  return (
    <div className="row padded" role="alert">
      <Icon path={mdiAlert} color="warning" />
      <RowText title={title}>{advice}</RowText>
    </div>
  );
}
