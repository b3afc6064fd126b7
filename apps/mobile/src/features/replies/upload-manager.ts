import type { PaidRequest } from '@reach/contracts/requests';
import { createStore } from 'zustand/vanilla';

import type { LocalFile } from '../../device/files';
import { listStoredDrafts, storeSubmittedFlag } from './draft-storage';
import { uploadReply, type UploadServices } from './upload-reply';
import { getRetryDelayMs, getStateAfterError, isInFlight, type UploadState } from './upload-state';

export type ReplyUpload = UploadState & { file: LocalFile };

/** Owns the recorded replies of the signed-in Creator, and moves each through `UploadState`. */
export class UploadManager {
  /** The drafts by request id. */
  readonly store = createStore<{ uploads: ReadonlyMap<string, ReplyUpload> }>(() => ({ uploads: new Map() }));

  /** Stops the running attempt or the retry timeout of a request. */
  private readonly abortCallbacks = new Map<string, () => void>();

  /** `onSettled` receives the request when an upload ends because it is answered or closed. */
  constructor(
    private readonly services: UploadServices,
    private readonly onSettled: (request: PaidRequest) => void,
  ) {}

  /** Loads the drafts of an earlier launch, and resumes those that were being sent. */
  async restoreDrafts(): Promise<void> {
    for (const { requestId, file, isSubmitted } of await listStoredDrafts(this.services.files)) {
      this.setUpload(requestId, { status: 'recorded', file });
      if (isSubmitted) this.sendDraft(requestId);
    }
  }

  async saveDraft(requestId: string, recording: LocalFile): Promise<void> {
    const file = await this.services.files.saveDraft(recording, requestId);
    this.setUpload(requestId, { status: 'recorded', file });
  }

  sendDraft(requestId: string): void {
    const upload = this.getUpload(requestId);
    if (!upload || isInFlight(upload.status)) return;
    void storeSubmittedFlag(requestId, true);
    void this.runAttempt(requestId, upload.file, 0);
  }

  resendFailedDrafts(): void {
    for (const [requestId, { status }] of this.store.getState().uploads) {
      if (status === 'failed') this.sendDraft(requestId);
    }
  }

  /** Stops sending and keeps the recording. */
  cancelUpload(requestId: string): void {
    const upload = this.getUpload(requestId);
    if (!upload) return;
    this.abortUpload(requestId);
    this.setUpload(requestId, { status: 'recorded', file: upload.file });
    void storeSubmittedFlag(requestId, false);
  }

  async discardDraft(requestId: string): Promise<void> {
    const upload = this.getUpload(requestId);
    if (!upload) return;
    this.abortUpload(requestId);
    this.setUpload(requestId, undefined);
    await Promise.all([storeSubmittedFlag(requestId, false), this.services.files.deleteFile(upload.file.uri)]);
  }

  /** Leaves the stored drafts as they are. */
  abortAllUploads(): void {
    for (const requestId of this.abortCallbacks.keys()) this.abortUpload(requestId);
  }

  private async runAttempt(requestId: string, file: LocalFile, retryCount: number): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number): void => {
      if (signal.aborted) return;
      this.setUpload(requestId, { status: 'uploading', percentage: Math.floor(fraction * 100), file });
    };
    this.abortCallbacks.set(requestId, () => controller.abort());
    onProgress(0);

    try {
      const request = await uploadReply(this.services, { requestId, file, signal, onProgress });
      if (signal.aborted) return;
      this.onSettled(request);
      void this.discardDraft(requestId);
    } catch (error) {
      if (signal.aborted) return;
      this.abortUpload(requestId);
      const state = getStateAfterError(error, retryCount);
      this.setUpload(requestId, { ...state, file });
      if (state.status === 'retrying') this.scheduleRetry(requestId, file, state.retryNumber);
    }
  }

  private scheduleRetry(requestId: string, file: LocalFile, retryNumber: number): void {
    const timeout = setTimeout(() => void this.runAttempt(requestId, file, retryNumber), getRetryDelayMs(retryNumber));
    this.abortCallbacks.set(requestId, () => clearTimeout(timeout));
  }

  private abortUpload(requestId: string): void {
    this.abortCallbacks.get(requestId)?.();
    this.abortCallbacks.delete(requestId);
  }

  private getUpload(requestId: string): ReplyUpload | undefined {
    return this.store.getState().uploads.get(requestId);
  }

  private setUpload(requestId: string, upload: ReplyUpload | undefined): void {
    const uploads = new Map(this.store.getState().uploads);
    if (upload) uploads.set(requestId, upload);
    else uploads.delete(requestId);
    this.store.setState({ uploads });
  }
}
