// Picks a file and reads the events in it.
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { checkFileSize, FileError } from '../../../domain/files/FileError';
import { readEventsFile } from '../../../domain/files/readEventsFile';
import { useAttempt } from '../../../hooks/useAttempt';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../i18n/WordingProvider';
import { selectEvents } from '../../events';
import { fileCandidates } from '../fileCandidates';

/** The result has at most one of `reading`, `found` and `refusal` (a FileError). */
export function useEventsFile() {
  const { locale } = useWording();
  const { files } = useServices();
  const attempt = useAttempt();
  const currentEvents = useSelector(selectEvents);
  const [state, setState] = useState({});

  async function read(file, dateOrder) {
    let result = {};
    let { bytes } = file;
    setState({ reading: true });
    try {
      checkFileSize(file.size);
      bytes ??= await file.readBytes();
      const { events, skipped } = readEventsFile(bytes, file.name, { dateOrder });
      result = {
        found: { candidates: fileCandidates(events, currentEvents, locale.region), skipped },
      };
    } catch (error) {
      if (!(error instanceof FileError)) throw error;
      result = { refusal: error, file: { ...file, bytes } };
    } finally {
      setState(result);
    }
  }

  async function pick() {
    const file = await files.pick();
    if (file) await read(file);
  }

  return {
    ...state,
    pick: () => attempt(pick()),
    readInOrder: (dateOrder) => attempt(read(state.file, dateOrder)),
  };
}
