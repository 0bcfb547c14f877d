import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';

import { Column } from '../Flex';
import { usePromptStore } from './prompts';
import { useOpenSheetStore } from './Sheet';

interface OverlayProviderProps {
  children: ReactNode;
}

/** Hosts the sheets above `children`, and hides `children` from TalkBack while one is open. */
export function OverlayProvider({ children }: OverlayProviderProps) {
  const prompt = usePromptStore((state) => state.prompt);
  const isSheetOpen = useOpenSheetStore((state) => state.openSheetCount > 0);
  return (
    <PortalProvider>
      <Column
        isFlexible
        collapsable={false}
        importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </Column>
      {prompt?.sheet}
    </PortalProvider>
  );
}
