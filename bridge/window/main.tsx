import { createRoot } from 'react-dom/client';

import { BridgeWindow } from './BridgeWindow';

const mainElement = document.body.appendChild(document.createElement('main'));
createRoot(mainElement).render(<BridgeWindow />);
