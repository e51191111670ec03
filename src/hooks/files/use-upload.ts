import { useEffect, useEffectEvent, useState } from 'react';

import type { FileInfo } from '@domain/files/file';
import type { FileScope } from '@domain/files/scope';

import { isRefusal } from '@/lib/refusals';
import { requireOnline } from '@/services/connection';
import type { PickedFile } from '@/services/files/pick';
import { newFileUrl, uploadFile } from '@/services/files/upload';
import { onReconnect } from '@/stores/connection';

interface Job {
  file: PickedFile;
  url: string;
}

export interface Upload {
  /** Uploads these, one after the other. */
  start: (files: PickedFile[]) => void;
  /** The file that is under way or has failed; undefined while there is nothing to do. */
  file?: PickedFile;
  share: number;
  failure: unknown;
  /** Goes on where the upload stopped. */
  retry: () => void;
  /** Gives up on the current file. */
  cancel: () => void;
}

/** Direct uploads for editors that work online. Show the result with `UploadProgress`. Leaving the screen ends them. */
export function useUpload(
  scope: FileScope,
  onUploaded: (info: FileInfo) => unknown,
  onBusyChange?: (busy: boolean) => void,
): Upload {
  const [[job], setJobs] = useState<Job[]>([]);
  const [state, setState] = useState<{ job?: Job; share: number; failure?: unknown }>({ share: 0 });
  const { share, failure } = state.job === job ? state : { share: 0, failure: undefined };

  const leave = (left?: Job) => setJobs((jobs) => jobs.filter((other) => other !== left));
  const retry = () => setState({ job, share });

  const deliver = useEffectEvent(onUploaded);
  const send = useEffectEvent(async (next: Job, signal: AbortSignal) => {
    requireOnline();
    const onProgress = (done: number) => setState({ job: next, share: done });
    return uploadFile(next.file, { scope, url: next.url, signal, onProgress });
  });
  useEffect(() => {
    if (!job || failure) return;
    const attempt = new AbortController();
    send(job, attempt.signal)
      .then((info) => attempt.signal.aborted || deliver(info))
      .then(
        () => leave(job),
        (error: unknown) =>
          attempt.signal.aborted ||
          setState((before) => ({ job, share: before.job === job ? before.share : 0, failure: error })),
      );
    return () => attempt.abort();
  }, [job, failure]);

  const busy = !!job && !isRefusal(failure);
  const tellBusy = useEffectEvent((now: boolean) => onBusyChange?.(now));
  useEffect(() => {
    if (!busy) return;
    tellBusy(true);
    return () => tellBusy(false);
  }, [busy]);

  const resume = useEffectEvent(() => void (isRefusal(failure) || retry()));
  useEffect(() => onReconnect(() => resume()), []);

  return {
    start(files) {
      const added = files.map((file) => ({ file, url: newFileUrl() }));
      // A new choice takes the place of a file that failed.
      if (failure && added.length > 0) leave(job);
      setJobs((jobs) => [...jobs, ...added]);
    },
    file: job?.file,
    share,
    failure,
    retry,
    cancel: () => leave(job),
  };
}
