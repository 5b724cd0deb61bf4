import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import type { PreviewControls } from '../previewControls';
import { ControlPanel } from './ControlPanel';
import './panel.css';

const queryClient = new QueryClient();

export function DesktopPreview({ deviceUrl }: { deviceUrl: string }): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<PreviewControls>();

  return (
    <QueryClientProvider client={queryClient}>
      <main className="desktop">
        <iframe
          ref={frameRef}
          className="phone"
          title="Stayline app"
          src={deviceUrl}
          onLoad={event => setControls(event.currentTarget.contentWindow?.previewControls)}
        />
        {controls && (
          <ControlPanel
            controls={controls}
            onRestart={() => frameRef.current?.contentWindow?.location.reload()}
          />
        )}
      </main>
    </QueryClientProvider>
  );
}
