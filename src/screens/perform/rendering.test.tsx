import { act, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestControl, createTestCue, createTestProject } from '@/test/factories';
import { advanceTime, renderApp } from '@/test/renderApp';

const movedFader = createTestControl({ kind: 'fader', label: 'Piano', h: 6 });
const show = createTestProject({
  cues: [createTestCue({ title: 'Opener' }), createTestCue({ title: 'Ballad' })],
  controls: [
    movedFader,
    createTestControl({ kind: 'fader', label: 'Pad', number: 21, col: 1 }),
    createTestControl({ kind: 'toggle', label: 'Click', number: 22, col: 2 }),
    createTestControl({ label: 'Play', number: 23, col: 3 }),
  ],
});

/** A view gets a new props object each time its component renders. */
function listLabelledViewProps() {
  return screen.getAllByLabelText(/./).map((view) => view.props);
}

test('moving one fader re-renders no other control and no setlist row', async () => {
  await renderApp({ url: `/project/${show.project.id}`, projects: [show], isPaired: true });
  const propsBeforeMove = listLabelledViewProps();

  act(() =>
    fireGestureHandler(getByGestureTestId(movedFader.id), [
      { translationY: 0 },
      { translationY: -100 },
      { translationY: -300 },
    ]),
  );
  await advanceTime(1000);

  const renderedProps = listLabelledViewProps().filter((props) => !propsBeforeMove.includes(props));
  expect(renderedProps.map((props) => props['aria-label'])).toEqual(['Piano']);
});
