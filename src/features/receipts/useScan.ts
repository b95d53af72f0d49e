import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Currency } from '@/domain/common/types';
import { readReceipt } from '@/domain/receipts/reader/readReceipt';
import type { ReceiptReading } from '@/domain/receipts/types';
import { useBusiness } from '@/features/business/queries';
import { useServices } from '@/features/common/hooks';
import type { Services } from '@/store/services';

import type { NewPhoto } from './actions';

interface Result {
  text: string | null;
  /** Null when recognition failed. */
  reading: ReceiptReading | null;
}

/** `unusable` is a file that is not a picture, or one that a full phone had no room to prepare. */
export type Scan = { uri: string } & ({ stage: 'reading' | 'unusable' } | ({ stage: 'read' } & Result));

interface Scanner {
  /** Null until there is a new photo. */
  scan: Scan | null;
  start: (uri: string) => void;
  /** Waits for the photo but not for its text, and tries an unusable one again. Null if it still is. */
  photoToSave: () => Promise<NewPhoto | null>;
}

interface Attempt {
  /** Null if the photo cannot be prepared. */
  prepared: Promise<string | null>;
  result: Promise<Result | null>;
}

async function read({ recogniser, clock }: Services, uri: string, currency: Currency): Promise<Result> {
  try {
    const { text, lines } = await recogniser.recognise(uri);
    return { text: text.trim() || null, reading: readReceipt(lines, { currency, today: clock.today() }) };
  } catch {
    return { text: null, reading: null };
  }
}

/** Prepares and reads a form's photo while the builder types. Only the latest photo reports back. */
export function useScan(
  firstUri: string | undefined,
  onRead: (reading: ReceiptReading | null) => void,
): Scanner {
  const services = useServices();
  const { currency } = useBusiness();
  const [source, setSource] = useState(firstUri === undefined ? null : { uri: firstUri });
  const [scan, setScan] = useState<Scan | null>(source && { ...source, stage: 'reading' });
  const attempt = useRef<Attempt | null>(null);
  const report = useEffectEvent(onRead);

  useEffect(() => {
    if (source === null) return;
    const prepared = services.photos.prepareReceipt(source.uri).catch(() => null);
    const result = prepared.then((uri) => (uri === null ? null : read(services, uri, currency)));
    attempt.current = { prepared, result };
    let wanted = true;
    void Promise.all([prepared, result]).then(([uri, found]) => {
      if (!wanted) return;
      setScan(uri !== null && found ? { uri, stage: 'read', ...found } : { ...source, stage: 'unusable' });
      if (found) report(found.reading);
    });
    return () => {
      wanted = false;
    };
  }, [source, services, currency]);

  return {
    scan,
    start(uri) {
      setSource({ uri });
      setScan({ uri, stage: 'reading' });
    },
    async photoToSave() {
      if (scan === null) return null;
      if (scan.stage === 'read') return { uri: scan.uri, text: scan.text };
      const first = attempt.current;
      const ready = (await first?.prepared) ?? null;
      const uri = ready ?? (await services.photos.prepareReceipt(scan.uri).catch(() => null));
      if (uri === null) return null;
      const result = first && ready !== null ? first.result : read(services, uri, currency);
      return { uri, text: null, lateText: result.then((found) => found?.text ?? null) };
    },
  };
}
