import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import type {ViewerProps} from '../../src/platform/viewers';

const viewerStyle = {width: '100%', height: '100%', border: 0};

export function VideoPlayer({url, label, onError}: ViewerProps): ReactElement {
  return (
    <video aria-label={label} src={url} autoPlay controls style={viewerStyle} onError={onError} />
  );
}

/** Downloads the file first, because the server forbids other origins to frame it. */
export function PdfViewer({url, label, onError}: ViewerProps): ReactElement | null {
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    const download = fetch(url)
      .then(response => (response.ok ? response.blob() : Promise.reject(response)))
      .then(blob => URL.createObjectURL(blob));
    download.then(setObjectUrl, () => reportError());
    return () => {
      download.then(URL.revokeObjectURL, () => undefined);
    };
  }, [url]);
  return objectUrl ? <iframe title={label} src={objectUrl} style={viewerStyle} /> : null;
}
