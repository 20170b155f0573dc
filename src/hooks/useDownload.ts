import { useCallback, useState } from 'react';

import { downloadAndShare, type DownloadRequest } from '../store/api/download';
import { useAppDispatch } from '../store/hooks';

type Download = {
  /** Fetches the file and opens the share sheet with it. Rejects with an ApiError. */
  download(request: DownloadRequest): Promise<void>;
  isDownloading: boolean;
};

export function useDownload(): Download {
  const dispatch = useAppDispatch();
  const [isDownloading, setIsDownloading] = useState(false);

  const download = useCallback(
    async (request: DownloadRequest) => {
      setIsDownloading(true);
      try {
        await dispatch(downloadAndShare(request));
      } finally {
        setIsDownloading(false);
      }
    },
    [dispatch],
  );

  return { download, isDownloading };
}
