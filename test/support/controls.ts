import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal, RefreshControl, ScrollView } from 'react-native';
import { runAndFlush, shiftSystemTime } from './app';

type Name = string | RegExp;
type Element = ReturnType<typeof screen.getByRole>;

export const PIN = '402719';

// The sizes that FlashList's Jest setup reports.
const LIST_SIZE = { width: 400, height: 900 };
const ROW_HEIGHT = 100;
/** Android's maximum fling velocity. */
const MAX_SCROLL_POINTS_PER_MS = 8;

/** An open sheet covers the screen, so only its controls can be used. */
function getTopLayer(): ReturnType<typeof within> {
  const sheet = screen
    .UNSAFE_queryAllByType(Modal)
    .find(({ props }) => props.visible);
  return sheet ? within(sheet) : screen;
}

export function getButton(name: Name): Element {
  return getTopLayer().getByRole('button', { name });
}

export function queryButton(name: Name): Element | null {
  return getTopLayer().queryByRole('button', { name });
}

export function queryHeading(name: Name): Element | null {
  return screen.queryByRole('heading', { name });
}

export function queryAlert(name: Name): Element | null {
  return screen.queryByRole('alert', { name });
}

export async function pressControl(role: string, name: Name): Promise<void> {
  fireEvent.press(getTopLayer().getByRole(role, { name }));
  await runAndFlush();
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export function selectOption(name: Name): Promise<void> {
  return pressControl('radio', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

/** Presses keys of the amount keypad or the PIN pad, all before the next render. */
export function pressKeys(digits: string): Promise<void> {
  const layer = getTopLayer();
  const keys = [...digits].map((digit) => layer.getByLabelText(digit));
  return runAndFlush(() => keys.forEach((key) => fireEvent.press(key)));
}

export function enterPin(): Promise<void> {
  return pressKeys(PIN);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(getTopLayer().getByLabelText(label), text);
  await runAndFlush();
}

/** Android sends its Back button to the open sheet. */
export function pressBackOnSheet(): Promise<void> {
  return runAndFlush(() =>
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')
  );
}

export function getList(): Element {
  return screen.UNSAFE_getByType(FlashList);
}

/** FlashList mounts further ahead the faster it scrolls, so the clock moves as it would during flings. */
export function scrollListToRow(
  rowIndex: number,
  fromRowIndex = 0
): Promise<void> {
  shiftSystemTime(
    Math.ceil(
      ((rowIndex - fromRowIndex) * ROW_HEIGHT) / MAX_SCROLL_POINTS_PER_MS
    )
  );
  const list = getList();
  const nativeEvent = {
    contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
    contentSize: { ...LIST_SIZE, height: list.props.data.length * ROW_HEIGHT },
    layoutMeasurement: LIST_SIZE,
  };
  return runAndFlush(() =>
    fireEvent.scroll(within(list).UNSAFE_getByType(ScrollView), { nativeEvent })
  );
}

export function pullListToRefresh(): Promise<void> {
  return runAndFlush(() =>
    fireEvent(within(getList()).UNSAFE_getByType(RefreshControl), 'refresh')
  );
}
