import type { ReactElement } from 'react';
import { create } from 'zustand';

import { ConfirmationSheet, type ConfirmationRequest } from './ConfirmationSheet';
import { type MenuOption, type MenuRequest, MenuSheet } from './MenuSheet';

interface Prompt {
  sheet: ReactElement;
  dismissPrompt: () => void;
}

export const usePromptStore = create<{ prompt: Prompt | null }>(() => ({ prompt: null }));

let promptCount = 0;

/** Displays one sheet at a time and resolves after it has closed: with null when it was dismissed. */
export function showPrompt<Result>(
  renderSheet: (key: number, resolvePrompt: (result: Result | null) => void) => ReactElement,
) {
  usePromptStore.getState().prompt?.dismissPrompt();
  return new Promise<Result | null>((resolve) => {
    function resolvePrompt(result: Result | null) {
      usePromptStore.setState({ prompt: null });
      resolve(result);
    }
    promptCount += 1;
    usePromptStore.setState({
      prompt: { sheet: renderSheet(promptCount, resolvePrompt), dismissPrompt: () => resolvePrompt(null) },
    });
  });
}

/** Resolves with the chosen option's value, or null. */
export function showMenu<const Value>(request: MenuRequest<Value>): Promise<Value | null> {
  return showPrompt<Value>((key, resolvePrompt) => (
    <MenuSheet key={key} {...request} onResolve={resolvePrompt} />
  ));
}

export interface MenuAction extends Omit<MenuOption<unknown>, 'value'> {
  onSelect: () => unknown;
}

/** Displays `actions`, omitting false entries, and runs the chosen one. */
export async function showActionMenu(title: string, actions: (MenuAction | false)[], message?: string) {
  const options = actions
    .filter((action) => action !== false)
    .map((action) => ({ ...action, value: action }));
  const chosenAction = await showMenu({ title, message, options });
  await chosenAction?.onSelect();
}

export async function showConfirmation(request: ConfirmationRequest): Promise<boolean> {
  const result = await showPrompt<boolean>((key, resolvePrompt) => (
    <ConfirmationSheet key={key} {...request} onResolve={resolvePrompt} />
  ));
  return result === true;
}
