import { randomUUID } from 'expo-crypto';
import { arrangePage } from '@/label/layout/arrange';
import type { Reading, RecognisedPage } from '@/label/types';
import { scansLeft } from '../limits';
import { preparePhoto } from '../photos/prepare';
import { UnusableImageError, type PhotoSource, type PhotoStore } from '../photos/types';
import type { PreparedPhoto, Recogniser } from '../recognition/types';
import type { SettingsStore } from '../settings';
import type { ScanRepository } from '../storage';
import { localDay } from '../storage/localDay';
import { askToPersist } from '../storage/persistence';
import type { Scan } from '../storage/types';
import type { SubscriptionService } from '../subscription/types';
import { interpret } from './interpret';

export type ScanErrorCode = 'preparation_failed' | 'recognition_failed' | 'matching_failed' | 'save_failed';
export type ScanFailure = 'unusable_image' | 'no_list' | Exclude<ScanErrorCode, 'save_failed'>;

export interface FinishedScan {
  scan: Scan;
  saved: boolean;
  /** The photo as a data address, when it was not stored: Result still shows it once. */
  unstoredPhoto: string | null;
}

export type ScanOutcome =
  | ({ status: 'done' } & FinishedScan)
  | { status: 'failed'; failure: ScanFailure }
  | { status: 'cancelled' }
  | { status: 'over_limit' };

interface ScanServices {
  photos: PhotoStore;
  recogniser: Recogniser;
  scans: ScanRepository;
  settings: SettingsStore;
  subscription: SubscriptionService;
  reportError(code: ScanErrorCode, error: unknown): void;
}

/** The missing part of the list could change the answer. Such a photo costs no scan. */
export const needsRetake = ({ rating, incomplete }: Reading) => incomplete !== null && rating !== 'not_vegan';

function toScan(page: RecognisedPage): Scan | null {
  const { text, photo } = arrangePage(page);
  if (!photo) return null;
  const label = { text, photo };
  const interpretation = interpret(label, []);
  const createdAt = new Date().toISOString();
  return (
    interpretation && { id: randomUUID(), createdAt, name: null, photoUri: null, label, ...interpretation }
  );
}

/** Scan checks this too, but premium can end between the shutter and the save. */
async function isOverLimit({ scans, subscription }: ScanServices, scan: Scan) {
  const { isPremium } = await subscription.lastEntitlement();
  // A storage failure is the save's to report.
  const used = await scans.usageOn(localDay(new Date(scan.createdAt))).catch(() => 0);
  return scansLeft(isPremium, used) === 0;
}

/** The photo goes first: a crash in between leaves a stray file, never a scan without its photo. */
async function store(services: ScanServices, scan: Scan, photo: PreparedPhoto, signal: AbortSignal) {
  const { photos, scans, settings } = services;
  const { keepPhotos } = await settings.read().catch(() => ({ keepPhotos: false }));
  const photoUri = keepPhotos ? `${scan.id}.jpg` : null;
  try {
    if (photoUri) await photos.keep(photo.uri, photoUri);
    const stored = { ...scan, photoUri };
    await scans.save(stored, { counted: !needsRetake(scan.reading), signal });
    askToPersist();
    return stored;
  } catch (error) {
    if (photoUri) await photos.remove(photoUri).catch(() => undefined);
    if (signal.aborted) throw error;
    // A file error would quote the photo's path, so only its kind is reported.
    services.reportError('save_failed', new Error(error instanceof Error ? error.name : 'Unknown error'));
    return null;
  }
}

/** The whole path from a photo to a saved scan. It never rejects, and always deletes its temporary files. */
export async function scanPhoto(
  services: ScanServices,
  source: PhotoSource,
  { signal, onPrepared }: { signal: AbortSignal; onPrepared(photo: PreparedPhoto): void },
): Promise<ScanOutcome> {
  const { photos, recogniser } = services;
  let photo: PreparedPhoto | undefined;
  let failure: ScanFailure & ScanErrorCode = 'preparation_failed';
  try {
    photo = await preparePhoto(source);
    onPrepared(photo);

    failure = 'recognition_failed';
    const page = await recogniser.recognise(photo, signal);

    failure = 'matching_failed';
    const scan = toScan(page);
    if (!scan) return { status: 'failed', failure: 'no_list' };
    if (await isOverLimit(services, scan)) return { status: 'over_limit' };

    const stored = await store(services, scan, photo, signal);
    const unstoredPhoto = stored?.photoUri ? null : await photos.toDataUri(photo.uri).catch(() => null);
    return { status: 'done', scan: stored ?? scan, saved: stored !== null, unstoredPhoto };
  } catch (error) {
    if (signal.aborted) return { status: 'cancelled' };
    if (error instanceof UnusableImageError) return { status: 'failed', failure: 'unusable_image' };
    services.reportError(failure, error);
    return { status: 'failed', failure };
  } finally {
    photos.discard(source.uri);
    if (photo) photos.discard(photo.uri);
  }
}
