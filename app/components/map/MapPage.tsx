import { readPageMessage, type AppMessage, type MapScene } from '@brassard/map/messages';
import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { PageFrame, type PageHandle } from '~/services/PageFrame';
import { useMapPage } from './pageDownload';

/** A page that dies this many times in a minute will go on dying. */
const RESTARTS = { most: 3, withinMs: 60_000 };

export interface MapHandle {
  zoom(factor: number): void;
}

export interface MapPageProps {
  title: string;
  /** The page starts while this is still missing. Keep each part the same object until it changes. */
  scene: MapScene | undefined;
  /** One for each of the venue's levels. */
  models?: string[];
  ref?: Ref<MapHandle>;
  onDrawn(): void;
  onPlace(placeId: string | null): void;
  onLevel(level: number): void;
  onCannotDraw(): void;
}

const changesBetween = (before: MapScene, after: MapScene): Partial<MapScene> =>
  Object.fromEntries(
    Object.entries(after).filter(([part, value]) => value !== before[part as keyof MapScene]),
  );

const send = (frame: PageHandle | null, message: AppMessage) => frame?.post(JSON.stringify(message));

/** Keeps the three.js page showing the scene: whole each time that the page starts, and after that by changes. */
export function MapPage({
  title,
  scene,
  models,
  ref,
  onDrawn,
  onPlace,
  onLevel,
  onCannotDraw,
}: MapPageProps) {
  const html = useMapPage(onCannotDraw)?.default.html;
  const frame = useRef<PageHandle>(null);
  /** What the running page has been sent. It is null until a page says that it is ready. */
  const page = useRef<{ scene?: MapScene; models: Map<number, string> }>(null);
  const [deaths, setDeaths] = useState<number[]>([]);

  /** A model is up to a megabyte of text, so each crosses only when its level is first shown. */
  function sendModels({ venue, level: shown }: MapScene, sent: Map<number, string>) {
    models?.forEach((glb, index) => {
      const level = venue.levels[index]?.number;
      if (level === undefined || (shown !== 'all' && shown !== level) || sent.get(level) === glb) return;
      sent.set(level, glb);
      send(frame.current, { type: 'model', level, glb });
    });
  }

  function catchUp() {
    if (!scene || !page.current) return;
    sendModels(scene, page.current.models);
    const changes = page.current.scene && changesBetween(page.current.scene, scene);
    page.current.scene = scene;
    if (!changes) send(frame.current, { type: 'show', scene });
    else if (Object.keys(changes).length > 0) send(frame.current, { type: 'change', changes });
  }
  useEffect(catchUp);
  useImperativeHandle(ref, () => ({ zoom: (factor) => send(frame.current, { type: 'zoom', factor }) }), []);

  function restart() {
    const now = performance.now();
    page.current = null;
    if (deaths.filter((death) => now - death < RESTARTS.withinMs).length >= RESTARTS.most) onCannotDraw();
    else setDeaths([...deaths, now]);
  }

  function hear(data: unknown) {
    const message = readPageMessage(data);
    switch (message?.type) {
      case 'ready':
        page.current = { models: new Map() };
        return catchUp();
      case 'drawn':
        return onDrawn();
      case 'placeTapped':
        return onPlace(message.placeId);
      case 'levelTapped':
        return onLevel(message.level);
      case 'contextLost':
        return restart();
      case 'cannotDraw':
        return onCannotDraw();
    }
  }

  if (!html) return null;
  return (
    <PageFrame
      key={deaths.length}
      ref={frame}
      html={html}
      title={title}
      onMessage={hear}
      onKilled={restart}
    />
  );
}
