import { useDispatch, useSelector } from 'react-redux';
import { useAttempt } from '../hooks/useAttempt';
import { changeSettings, selectSettings } from './preferencesSlice';

/** Like useState, for one stored setting. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const value = useSelector((state) => selectSettings(state)[name]);
  return [value, (next) => attempt(dispatch(changeSettings({ [name]: next })))];
}
