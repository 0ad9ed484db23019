import { act, screen } from '@testing-library/react-native';
import { BackHandler, StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

export interface Control {
  element: ReactTestInstance;
  /** The closest screen's testID, then the control's own testID or label. */
  name: string;
  /** Shared by the items of one list, so that a long list is not chosen more often than a button. */
  groupName: string;
}

const LIST_ITEM_SUFFIX =
  /(?<=^(answer|criterion|candidate|species|picture|stand|look-alike|not-ruled-out|compare))-.*/;

export const isTextInput = ({ type }: ReactTestInstance) => String(type) === 'TextInput';

function isUnreachable(props: ReactTestInstance['props']) {
  const style = StyleSheet.flatten(props.style) ?? {};
  return (
    props['aria-hidden'] ||
    props.accessibilityElementsHidden ||
    props.accessibilityState?.disabled ||
    style.display === 'none' ||
    (props.pointerEvents ?? style.pointerEvents) === 'none'
  );
}

/** The enabled controls of the top sheet, or of the focused screen, and the snackbar's action. */
export function listReachableControls(): Control[] {
  let controls: Control[] = [];
  function visitElement(element: ReactTestInstance | string, screenName: string) {
    if (typeof element === 'string') return;
    if (typeof element.type === 'string') {
      const { props } = element;
      if (isUnreachable(props)) return;
      const { testID, accessibilityLabel, accessibilityViewIsModal, onClick } = props;
      if (accessibilityViewIsModal || String(element.type) === 'Modal') controls = [];
      if (testID?.endsWith('-screen')) screenName = testID;
      if (onClick || isTextInput(element)) {
        controls.push({
          element,
          name: `${screenName}/${testID ?? accessibilityLabel ?? 'unnamed'}`,
          groupName: testID?.replace(LIST_ITEM_SUFFIX, '') ?? screenName
        });
      }
    }
    for (const child of element.children) visitElement(child, screenName);
  }
  visitElement(screen.UNSAFE_root, 'app');
  return controls;
}

/** Runs `performAction`, then the promises and the fake timers of the next `durationMs`. */
export async function runAndAdvance(performAction: () => unknown, durationMs: number) {
  await act(async () => void (await performAction()));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns a function that presses Android's back button, on either platform. */
export function mockBackButton() {
  const listeners = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    const callListener = () => listener();
    listeners.add(callListener);
    return { remove: () => void listeners.delete(callListener) };
  });
  return () => [...listeners].reverse().some((listener) => listener());
}
